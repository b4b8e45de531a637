from http import HTTPStatus
from typing import Protocol

from sotto.errors import SottoError


class MailUnavailableError(SottoError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"

    def __init__(self) -> None:
        super().__init__("We couldn’t send the email. Check the address and try again shortly.")


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise MailUnavailableError."""
