from typing import Annotated, Literal

from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

from app import limits

MAX_INT32 = 2**31 - 1

UUID_PATTERN = (
    "[0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}"
    "|0{8}(-0{4}){3}-0{12}|[fF]{8}(-[fF]{4}){3}-[fF]{12}"
)
MONTH_DAY_PATTERN = (
    "(0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31"
)
LEAP_YEAR_PATTERN = "[0-9]{2}(0[48]|[2468][048]|[13579][26])|([02468][048]|[13579][26])00"
DATE_PATTERN = f"([0-9]{{4}}-({MONTH_DAY_PATTERN})|({LEAP_YEAR_PATTERN})-02-29)"
TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}"

Id = Annotated[str, Field(pattern=f"^({UUID_PATTERN})$")]
Date = Annotated[str, Field(pattern=f"^{DATE_PATTERN}$")]
# UTC with milliseconds, so strings sort by time.
Timestamp = Annotated[str, Field(pattern=f"^{DATE_PATTERN}T{TIME_PATTERN}Z$")]
UtcOffsetMinutes = Annotated[int, Field(ge=-840, le=840)]
Sha256 = Annotated[str, Field(pattern="^[0-9a-f]{64}$")]
Language = Literal["en", "fr", "de"]
Currency = Annotated[str, Field(pattern="^[A-Z]{3}$")]
Name = Annotated[str, Field(min_length=1, max_length=limits.MAX_NAME_LENGTH)]
Identifier = Annotated[str, Field(max_length=limits.MAX_IDENTIFIER_LENGTH)]
Address = Annotated[str, Field(max_length=limits.MAX_ADDRESS_LENGTH)]
Note = Annotated[str, Field(max_length=limits.MAX_NOTE_LENGTH)]
LegalText = Annotated[str, Field(max_length=limits.MAX_LEGAL_TEXT_LENGTH)]
AmountCents = Annotated[int, Field(ge=0, le=limits.MAX_AMOUNT_CENTS)]
UnitPriceCents = Annotated[int, Field(ge=0, le=limits.MAX_UNIT_PRICE_CENTS)]
OdometerKm = Annotated[int, Field(ge=0, le=limits.MAX_ODOMETER_KM)]
FuelEighths = Annotated[int, Field(ge=0, le=limits.FULL_TANK_EIGHTHS)]
Quantity = Annotated[int, Field(ge=0, le=limits.MAX_QUANTITY)]
ExpectedQuantity = Annotated[int, Field(ge=1, le=limits.MAX_QUANTITY)]


@with_config(ConfigDict(strict=True, allow_inf_nan=False))
class StrictObject(TypedDict):
    """Refuses coercion: the stored value is the original, so the original must be valid."""


class Identified(StrictObject):
    id: Id


class Versioned(Identified):
    updatedAt: Timestamp


class DeletableRecord(Versioned):
    deleted: bool


class MediaReference(StrictObject):
    mediaId: Id
    sha256: Sha256
