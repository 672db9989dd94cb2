from app.schemas.base import ApiModel


class UploadResponse(ApiModel):
    remote_key: str
