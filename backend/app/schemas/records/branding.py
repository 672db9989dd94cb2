from typing import Annotated, get_args

from pydantic import Field

from app import limits
from app.schemas.records.fields import (
    Address,
    Currency,
    DeletableRecord,
    Language,
    LegalText,
    MediaReference,
    StrictObject,
)
from app.schemas.records.rental import Rates


class LegalTranslation(StrictObject):
    language: Language
    termsText: LegalText
    legalNoticesText: LegalText


class BrandingSnapshot(StrictObject):
    companyName: Annotated[str, Field(max_length=limits.MAX_NAME_LENGTH)]
    logo: MediaReference | None
    contactText: Address
    termsText: LegalText


class Branding(DeletableRecord, BrandingSnapshot):
    legalNoticesText: LegalText | None
    translations: Annotated[list[LegalTranslation], Field(max_length=len(get_args(Language)))]
    currency: Currency
    rates: Rates
