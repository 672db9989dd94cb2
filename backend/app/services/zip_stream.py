import io
import time
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from typing_extensions import Buffer

REGULAR_FILE_ATTRIBUTES = 0o100644 << 16


class ChunkSink(io.RawIOBase):
    """An unseekable file, which makes `ZipFile` write strictly in order."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: Buffer, /) -> int:
        self._chunks.append(bytes(data))
        return len(self._chunks[-1])

    def drain_chunks(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


class ZipStream:
    """Builds a ZIP with one file in memory at a time. Each method returns the next bytes."""

    def __init__(self) -> None:
        self._sink = ChunkSink()
        self._archive = ZipFile(self._sink, "w")

    def add_file(self, path: str, content: bytes) -> bytes:
        entry = ZipInfo(path, time.gmtime()[:6])
        entry.external_attr = REGULAR_FILE_ATTRIBUTES
        # Photos do not compress, but streaming readers cannot find the end of a stored entry.
        self._archive.writestr(entry, content, ZIP_DEFLATED, compresslevel=0)
        return self._sink.drain_chunks()

    def finish_archive(self) -> bytes:
        self._archive.close()
        return self._sink.drain_chunks()
