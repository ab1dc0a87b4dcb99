"""Keys derived from SECRET_KEY, and encryption of the secrets that the database must hold."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from pultino.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key that is independent of the key for any other purpose."""
    derivation = HKDF(algorithm=SHA256(), length=32, salt=None, info=purpose.encode())
    return derivation.derive(settings.secret_key.get_secret_value().encode())


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings, "stored-secrets")))


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    """Raise cryptography.fernet.InvalidToken if ciphertext was encrypted under another SECRET_KEY."""
    return create_cipher(settings).decrypt(ciphertext).decode()
