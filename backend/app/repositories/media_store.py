"""Media files on disk. Each holds a random nonce followed by AES-256-GCM ciphertext."""

import asyncio
import os
import shutil
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from app.settings import Settings

KEY_BYTES = 32
NONCE_BYTES = 12


def build_remote_key(account_id: UUID, media_id: UUID) -> str:
    """Return the file's relative path. The id prefix spreads an account over 256 directories."""
    return f"{account_id}/{media_id.hex[:2]}/{media_id}"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory_durably(directory: Path) -> None:
    if not directory.is_dir():
        create_directory_durably(directory.parent)
        directory.mkdir(mode=0o700, exist_ok=True)
        sync_directory(directory.parent)


def move_file_durably(source_path: Path, destination_path: Path) -> None:
    create_directory_durably(destination_path.parent)
    source_path.replace(destination_path)
    sync_directory(destination_path.parent)


class MediaStore:
    def __init__(self, settings: Settings) -> None:
        key_derivation = HKDF(SHA256(), KEY_BYTES, salt=None, info=b"vanproof media")
        self._cipher = AESGCM(
            key_derivation.derive(settings.media_secret.get_secret_value().encode())
        )
        self._directory = settings.media_directory
        self._partial_directory = settings.media_directory / "partial"
        create_directory_durably(self._partial_directory)

    @asynccontextmanager
    async def stage_file(self, remote_key: str, content: bytes) -> AsyncIterator[Path]:
        """Yield a flushed temporary file for `publish_file`, and remove it on failure."""
        partial_path = self._partial_directory / uuid4().hex
        try:
            await asyncio.to_thread(self._write_encrypted_file, partial_path, remote_key, content)
            yield partial_path
        except Exception:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(partial_path)
            raise

    def _write_encrypted_file(self, path: Path, remote_key: str, content: bytes) -> None:
        nonce = os.urandom(NONCE_BYTES)
        # With `remote_key` as associated data, a file moved to another path fails to decrypt.
        ciphertext = self._cipher.encrypt(nonce, content, remote_key.encode())
        with path.open("wb") as file:
            file.writelines([nonce, ciphertext])
            file.flush()
            os.fsync(file)

    async def publish_file(self, partial_path: Path, remote_key: str) -> None:
        await asyncio.to_thread(move_file_durably, partial_path, self._directory / remote_key)

    async def read_file(self, remote_key: str) -> bytes | None:
        """Return the decrypted content, or None if the file is missing or corrupt."""
        try:
            async with aiofiles.open(self._directory / remote_key, "rb") as file:
                stored_bytes = memoryview(await file.read())
            nonce, ciphertext = stored_bytes[:NONCE_BYTES], stored_bytes[NONCE_BYTES:]
            if not ciphertext:
                return None
            return await asyncio.to_thread(
                self._cipher.decrypt, nonce, ciphertext, remote_key.encode()
            )
        except (FileNotFoundError, InvalidTag):
            return None

    async def delete_account_files(self, account_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / str(account_id))

    async def delete_partial_files(self, min_age: timedelta) -> None:
        for name in await aiofiles.os.listdir(self._partial_directory):
            path = self._partial_directory / name
            with suppress(FileNotFoundError):
                if time.time() - await aiofiles.os.path.getmtime(path) > min_age.total_seconds():
                    await aiofiles.os.remove(path)
