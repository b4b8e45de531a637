from sotto.mail.mailer import Mailer
from sotto.mail.smtp_mailer import SmtpMailer
from sotto.settings import Settings


def create_development_mailer(settings: Settings) -> Mailer:
    return SmtpMailer(settings)
