import json
from pathlib import Path
from typing import Literal

TEST_LOGINS_PATH = Path(__file__).parents[1] / "test-logins.json"


def read_test_login(role: Literal["visitor", "member", "staff"]) -> tuple[str, str]:
    """Return the email and password of `role`."""
    login = next(item for item in json.loads(TEST_LOGINS_PATH.read_bytes()) if item["role"] == role)
    return login["email"], login["password"]
