from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles
from fastapi.templating import Jinja2Templates

from app.limits import MAX_MEDIA_BYTES
from app.routes.dependencies import AppResources, ClientIp, DatabaseSession
from app.routes.responses import BODY_ERRORS, document_errors
from app.schemas.errors import ErrorCode
from app.schemas.verification import PdfLookupRequest, PdfLookupResponse
from app.services import verification_service
from app.translations import TRANSLATIONS, choose_language

PAGE_DIRECTORY = Path(__file__).parent.parent / "verification_page"
PAGE_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

router = APIRouter(tags=["verification"])
templates = Jinja2Templates(PAGE_DIRECTORY)
page_assets = StaticFiles(directory=PAGE_DIRECTORY / "assets")


@router.get(
    "/verify",
    operation_id="getVerificationPage",
    response_class=Response,
    responses={200: {"content": {"text/html": {}}}, **document_errors(ErrorCode.INVALID_REQUEST)},
)
async def get_verification_page(request: Request, language: str = "") -> Response:
    """Serve the public page that checks a PDF, in `language` or else the browser's language."""
    page_language = choose_language(
        [language, *request.headers.get("Accept-Language", "").split(",")]
    )
    return templates.TemplateResponse(
        request,
        "index.html",
        {
            "language": page_language,
            "translations": TRANSLATIONS,
            "max_file_bytes": MAX_MEDIA_BYTES,
        },
        headers={"Content-Security-Policy": PAGE_POLICY},
    )


@router.post(
    "/verify/lookup",
    operation_id="lookUpPdf",
    responses=document_errors(*BODY_ERRORS, ErrorCode.RATE_LIMITED),
)
async def look_up_pdf(
    body: PdfLookupRequest, client_ip: ClientIp, session: DatabaseSession, resources: AppResources
) -> PdfLookupResponse:
    """Find the signed report or addendum whose PDF has the hash `sha256`."""
    match = await verification_service.find_pdf_match(
        session, resources.settings, body.sha256, client_ip
    )
    return PdfLookupResponse(match=match)
