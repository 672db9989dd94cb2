"""The rules that relate several fields of a record whose fields are each valid."""

from collections.abc import Iterator

from app.schemas.records.addendum import Addendum
from app.schemas.records.rental import Rental
from app.schemas.records.report import Report


def find_rental_violations(rental: Rental) -> Iterator[str]:
    if rental["endAt"] <= rental["startAt"]:
        yield "endAt must be after startAt"


def find_report_violations(report: Report) -> Iterator[str]:
    if report["status"] == "draft":
        return
    content = report["signedContent"]

    if content["reportId"] != report["id"]:
        yield "signedContent.reportId must equal id"
    if content["rental"]["id"] != report["rentalId"]:
        yield "signedContent.rental.id must equal rentalId"
    if content["type"] != report["type"]:
        yield "signedContent.type must equal type"

    if (content["renterSignature"] is None) == (content["declaration"] is None):
        yield "exactly one of renterSignature and declaration must be set"
    if content["type"] == "checkin" and content["declaration"] is not None:
        yield "declaration must be null in a check-in"

    checkin = content["checkin"]
    if checkin is not None and content["odometerKm"] < checkin["odometerKm"]:
        yield (
            f"odometerKm must be at least checkin.odometerKm {checkin['odometerKm']}, "
            f"received {content['odometerKm']}"
        )

    photographed_entry_ids = {
        photo["zoneEntryId"] for photo in content["photos"] if photo["kind"] == "zone"
    }
    for index, entry in enumerate(content["zoneEntries"]):
        if entry["id"] not in photographed_entry_ids:
            yield f"zoneEntries.{index} must have a photo"


def find_addendum_violations(addendum: Addendum) -> Iterator[str]:
    content = addendum["signedContent"]
    if content["addendumId"] != addendum["id"]:
        yield "signedContent.addendumId must equal id"
    if content["report"]["id"] != addendum["reportId"]:
        yield "signedContent.report.id must equal reportId"
    if content["rental"]["id"] != addendum["rentalId"]:
        yield "signedContent.rental.id must equal rentalId"
