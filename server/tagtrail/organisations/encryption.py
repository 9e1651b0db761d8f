"""Encryption of sign-in secrets at rest, with a key derived from SECRET_KEY."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.utils.crypto import salted_hmac


def encrypt_secret(plaintext: str) -> str:
    return _build_cipher().encrypt(plaintext.encode()).decode()


def decrypt_secret(ciphertext: str) -> str:
    """Decrypt with SECRET_KEY or any of SECRET_KEY_FALLBACKS. Raises InvalidToken if none matches."""
    return _build_cipher().decrypt(ciphertext).decode()


def _build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(_derive_key(key)) for key in [settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS]])


def _derive_key(secret_key: str | bytes) -> bytes:
    return urlsafe_b64encode(salted_hmac("tagtrail.encryption", "", secret=secret_key, algorithm="sha256").digest())
