"""The synced records, mirroring the zod schemas in `src/domain/entities/`.

They are `TypedDict`s because the server validates a payload and then stores the original,
unknown fields included. It never needs a model instance.
"""

from typing import Any, Literal

from pydantic import TypeAdapter
from typing_extensions import TypeAliasType

from app.schemas.records.addendum import Addendum
from app.schemas.records.branding import Branding
from app.schemas.records.rental import Rental, Renter
from app.schemas.records.report import DraftReport, Report, ReportMetadata, SignedReport
from app.schemas.records.vehicle import EquipmentItem, Vehicle, Zone

Entity = Literal[
    "branding", "vehicle", "zone", "equipmentItem", "renter", "rental", "report", "addendum"
]

SyncedRecord = TypeAliasType(
    "SyncedRecord",
    Branding
    | Vehicle
    | Zone
    | EquipmentItem
    | Renter
    | Rental
    | DraftReport
    | SignedReport
    | Addendum,
)

RECORD_ADAPTERS: dict[Entity, TypeAdapter[Any]] = {
    "branding": TypeAdapter(Branding),
    "vehicle": TypeAdapter(Vehicle),
    "zone": TypeAdapter(Zone),
    "equipmentItem": TypeAdapter(EquipmentItem),
    "renter": TypeAdapter(Renter),
    "rental": TypeAdapter(Rental),
    "report": TypeAdapter(Report),
    "addendum": TypeAdapter(Addendum),
}
# The same without a report's content, which is nearly all the data of an account.
METADATA_ADAPTERS: dict[Entity, TypeAdapter[Any]] = {
    **RECORD_ADAPTERS,
    "report": TypeAdapter(ReportMetadata),
}
