from sotto.settings import Settings


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        raise NotImplementedError
