import re
from typing import NamedTuple

from sotto.mail.mailer import MailUnavailableError


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


class FakeMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_available = True

    def send_mail(self, recipient, subject, body):
        if not self.is_available:
            raise MailUnavailableError
        self.sent_mails.append(SentMail(recipient, subject, body))

    def get_latest_code(self):
        return re.search(r"\d{6}", self.sent_mails[-1].body).group()
