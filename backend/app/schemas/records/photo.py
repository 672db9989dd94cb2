from typing import Annotated, Literal

from pydantic import Field

from app import limits
from app.schemas.records.fields import (
    MAX_INT32,
    Id,
    Identified,
    MediaReference,
    StrictObject,
    Timestamp,
    UtcOffsetMinutes,
)

Coordinate = Annotated[float, Field(ge=0, le=1)]
Point = Annotated[list[Coordinate], Field(min_length=2, max_length=2)]
PixelCount = Annotated[int, Field(gt=0, le=MAX_INT32)]


class Annotation(StrictObject):
    tool: Literal["arrow", "circle", "freehand"]
    color: Literal["red", "yellow", "blue", "white"]
    points: Annotated[
        list[Point], Field(min_length=2, max_length=limits.MAX_ANNOTATION_POINT_COUNT)
    ]


class Photo(Identified, MediaReference):
    kind: Literal["zone", "equipment", "odometer", "annotation"]
    zoneEntryId: Id | None
    equipmentEntryId: Id | None
    width: PixelCount
    height: PixelCount
    takenAt: Timestamp
    utcOffsetMinutes: UtcOffsetMinutes
    captureSource: Literal["camera", "gallery"]
    annotations: Annotated[list[Annotation], Field(max_length=limits.MAX_ANNOTATION_COUNT)]
