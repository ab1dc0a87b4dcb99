import hashlib


def hash_text(text: str) -> str:
    """Return the SHA-256 digest of a random secret or a lookup key. It is too fast for passwords."""
    return hashlib.sha256(text.encode()).hexdigest()
