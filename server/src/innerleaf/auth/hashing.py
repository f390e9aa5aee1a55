"""Argon2id hashing of passwords and verification codes, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)
# A separate, small pool bounds the CPU and memory that a burst of sign-ins can take.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="hashing")


def normalize_secret(secret: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFKC", secret)


async def hash_secret(secret: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_context.hash, normalize_secret(secret)))


async def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """With secret_hash=None, passlib verifies a dummy hash, so the timing is the same."""
    return await asyncio.wrap_future(
        _executor.submit(_context.verify, normalize_secret(secret), secret_hash)
    )
