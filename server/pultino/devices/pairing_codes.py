"""The format of pairing codes: 60 random bits in Crockford's Base32, as three groups of four characters."""

import secrets

from pultino.auth.hashing import hash_text

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4
DIGIT_BY_SIMILAR_LETTER = str.maketrans("OIL", "011")


def generate_pairing_code() -> str:
    return "-".join("".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT))


def hash_pairing_code(text: str) -> str:
    """Hash a code as typed, ignoring case and separators, and reading O as 0 and I or L as 1."""
    return hash_text("".join(filter(str.isalnum, text)).upper().translate(DIGIT_BY_SIMILAR_LETTER))
