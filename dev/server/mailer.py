import os

from sotto.mail.mailer import Mailer
from sotto.mail.smtp_mailer import SmtpMailer
from sotto.settings import Settings


class ConsoleMailer:
    """Prints the subject, which contains the sign-in code."""

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}", flush=True)


def create_development_mailer(settings: Settings) -> Mailer:
    return SmtpMailer(settings) if os.environ.get("SMTP_HOST") else ConsoleMailer()
