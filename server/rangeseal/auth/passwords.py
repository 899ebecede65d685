"""Argon2 password hashes."""

import secrets
from functools import cache
from threading import BoundedSemaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError
from marshmallow import validate

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200

validate_new_password = validate.Length(
    MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, error="Use {min} to {max} characters."
)

_hasher = PasswordHasher()
# Each hash takes 64 MiB, so a burst of sign-ins must not compute one on every thread.
_hashing_slots = BoundedSemaphore(4)


def hash_password(password: str) -> str:
    with _hashing_slots:
        return _hasher.hash(password)


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take as long without a `password_hash`, so that timing does not reveal who has an account."""
    expected_hash = password_hash or _get_random_hash()
    try:
        with _hashing_slots:
            return _hasher.verify(expected_hash, password)
    except VerificationError:
        return False


@cache
def _get_random_hash() -> str:
    return hash_password(secrets.token_hex())
