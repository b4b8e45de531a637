import logging
import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

from email_validator import validate_email

from sotto.mail.mailer import MailUnavailableError
from sotto.orm import get_utc_now
from sotto.settings import Settings, SmtpSecurity

logger = logging.getLogger(__name__)


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # smtplib's own default context verifies no certificate.
        self._tls_context = ssl.create_default_context()

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = self._build_message(recipient, subject, body)
        try:
            with self._connect_server() as server:
                if settings.smtp_security == SmtpSecurity.STARTTLS:
                    server.starttls(context=self._tls_context)
                if settings.smtp_username and settings.smtp_password:
                    server.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                server.send_message(message)
        # SMTPException, SSLError and TimeoutError all derive from OSError.
        except OSError as error:
            logger.error(
                "Sending mail through %s:%d failed: %r",
                settings.smtp_host,
                settings.smtp_port,
                error,
            )
            raise MailUnavailableError from error

    def _connect_server(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        timeout_sec = self._settings.smtp_timeout_sec
        if self._settings.smtp_security == SmtpSecurity.TLS:
            return smtplib.SMTP_SSL(host, port, timeout=timeout_sec, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout_sec)

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        sender = _build_address(self._settings.mail_from.email, self._settings.mail_from.name)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = _build_address(recipient)
        message["Subject"] = subject
        message["Date"] = format_datetime(get_utc_now())
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body, cte="quoted-printable")
        return message


def _build_address(email: str, display_name: str = "") -> Address:
    # With an ASCII domain, only a non-ASCII local part needs a server that supports SMTPUTF8.
    parts = validate_email(email, check_deliverability=False)
    return Address(display_name, parts.local_part, parts.ascii_domain)
