from app.models.account import Account, DeletedAccount, Device
from app.models.base import Base
from app.models.challenge import Challenge
from app.models.media import Media
from app.models.rate_limit import RateLimitCounter
from app.models.record import Record, RecordPdf
from app.models.server_state import ServerState

__all__ = [
    "Account",
    "Base",
    "Challenge",
    "DeletedAccount",
    "Device",
    "Media",
    "RateLimitCounter",
    "Record",
    "RecordPdf",
    "ServerState",
]
