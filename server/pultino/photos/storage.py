"""Photo files, one per student, in a directory that all server processes share."""

import hashlib
from contextlib import suppress
from pathlib import Path
from urllib.parse import quote
from uuid import uuid4

import aiofiles
import aiofiles.os

PHOTO_VERSION_LENGTH = 16


def get_photo_path(photo_directory: Path, student_id: str) -> Path:
    return photo_directory / f"{quote(student_id, safe='')}.jpg"


async def store_photo(photo_directory: Path, student_id: str, jpeg: bytes) -> str:
    """Replace the student's photo atomically, and return the value for Student.photo_version."""
    await aiofiles.os.makedirs(photo_directory, mode=0o700, exist_ok=True)
    temporary_path = photo_directory / f"{uuid4()}.tmp"
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(jpeg)
    await aiofiles.os.replace(temporary_path, get_photo_path(photo_directory, student_id))
    return hashlib.sha256(jpeg).hexdigest()[:PHOTO_VERSION_LENGTH]


async def read_photo(photo_directory: Path, student_id: str) -> bytes | None:
    """Return None if the student has no photo file."""
    try:
        async with aiofiles.open(get_photo_path(photo_directory, student_id), "rb") as file:
            return await file.read()
    except FileNotFoundError:
        return None


async def delete_photo(photo_directory: Path, student_id: str) -> None:
    """Delete the student's photo file if it exists."""
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(get_photo_path(photo_directory, student_id))
