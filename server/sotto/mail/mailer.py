from typing import Protocol


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...
