import socket
from threading import Thread

import pytest
from pydantic import SecretStr

from sotto.mail.mailer import MailUnavailableError
from sotto.mail.smtp_mailer import SmtpMailer
from sotto.settings import SmtpSecurity
from tests.mail.smtp_server import HOST, SmtpServer, write_certificate

SUBJECT = "492817 is your code"


@pytest.fixture
def smtp_server(tmp_path, monkeypatch):
    certificate_path = tmp_path / "certificate.pem"
    write_certificate(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with SmtpServer(certificate_path) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def send_mail(settings):
    def send_to_socket(server_socket, recipient="ana@example.com", **fields):
        address = {"smtp_host": HOST, "smtp_port": server_socket.getsockname()[1]}
        mailer = SmtpMailer(settings.model_copy(update=address | fields))
        mailer.send_mail(recipient, SUBJECT, "Don’t share it.")

    return send_to_socket


def test_mail_is_sent_with_starttls_by_default(smtp_server, send_mail):
    send_mail(smtp_server.socket)

    [message] = smtp_server.messages
    assert smtp_server.was_encrypted
    assert (message["From"], message["To"]) == ("Sotto <sotto@example.com>", "ana@example.com")
    assert (message["Subject"], message.get_content().strip()) == (SUBJECT, "Don’t share it.")


def test_mail_is_sent_with_implicit_tls(smtp_server, send_mail):
    smtp_server.has_implicit_tls = True

    send_mail(smtp_server.socket, smtp_security=SmtpSecurity.TLS)

    assert len(smtp_server.messages) == 1


def test_credentials_are_sent(smtp_server, send_mail):
    send_mail(smtp_server.socket, smtp_username="sotto", smtp_password=SecretStr("mail-password"))

    assert smtp_server.credentials == ["sotto", "mail-password"]


def test_international_domain_is_sent_as_ascii(smtp_server, send_mail):
    send_mail(smtp_server.socket, "ana@musée.example.com")

    assert smtp_server.messages[0]["To"] == "ana@xn--muse-dpa.example.com"


def test_server_without_starttls_receives_nothing(smtp_server, send_mail):
    smtp_server.offers_starttls = False

    with pytest.raises(MailUnavailableError):
        send_mail(smtp_server.socket)

    assert smtp_server.messages == []


def test_untrusted_certificate_is_refused(smtp_server, send_mail, monkeypatch, caplog):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailUnavailableError):
        send_mail(smtp_server.socket)

    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


def test_silent_server_times_out(send_mail, caplog):
    with socket.create_server((HOST, 0)) as silent_socket, pytest.raises(MailUnavailableError):
        send_mail(silent_socket, smtp_timeout_sec=0.05)

    assert "timed out" in caplog.text


def test_refused_connection_is_logged_without_the_code(send_mail, caplog):
    with socket.socket() as closed_socket:
        closed_socket.bind((HOST, 0))

        with pytest.raises(MailUnavailableError):
            send_mail(closed_socket)

    assert "ConnectionRefusedError" in caplog.text
    assert "492817" not in caplog.text
