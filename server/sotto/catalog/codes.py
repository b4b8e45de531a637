"""The codes printed beside artworks."""

import secrets
from hashlib import sha256

QR_PAYLOAD_PREFIX = "GX:"
# 0, 1, I, L and O are omitted, because visitors type codes from a label.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
PUBLIC_CODE_LENGTH = 8
# /sync publishes the hash of an exclusive code, so the code must be too long to enumerate.
EXCLUSIVE_CODE_LENGTH = 12


def generate_artwork_code(is_exclusive: bool) -> str:
    length = EXCLUSIVE_CODE_LENGTH if is_exclusive else PUBLIC_CODE_LENGTH
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def hash_artwork_code(code: str) -> str:
    return sha256(code.encode()).hexdigest()
