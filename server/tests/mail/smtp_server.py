"""A minimal SMTP server on a free local port, with a certificate that it signs itself."""

import ssl
from base64 import b64decode
from contextlib import suppress
from datetime import timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address
from socketserver import StreamRequestHandler, TCPServer

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from sotto.orm import get_utc_now

HOST = "127.0.0.1"


def write_certificate(path):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Sotto test")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(get_utc_now() - timedelta(days=1))
        .not_valid_after(get_utc_now() + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(certificate.public_bytes(serialization.Encoding.PEM) + key_pem)


class SmtpServer(TCPServer):
    def __init__(self, certificate_path):
        super().__init__((HOST, 0), SmtpHandler)
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(certificate_path)
        self.has_implicit_tls = False
        self.offers_starttls = True
        self.credentials = None
        self.messages = []
        self.was_encrypted = False


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        # A client that distrusts the certificate aborts the handshake.
        with suppress(ssl.SSLError):
            if self.server.has_implicit_tls:
                self._start_tls()
            self._send_reply("220 Ready")
            while words := self.rfile.readline().decode().split():
                self._handle_command(words[0].upper(), words[1:])

    def finish(self):
        super().finish()
        self.request.close()

    def _handle_command(self, command, arguments):
        match command:
            case "EHLO":
                starttls_line = "250-STARTTLS\r\n" if self.server.offers_starttls else ""
                self._send_reply(f"250-Hello\r\n{starttls_line}250 AUTH PLAIN")
            case "STARTTLS":
                self._send_reply("220 Ready")
                self._start_tls()
            case "AUTH":
                self.server.credentials = b64decode(arguments[1]).decode().split("\0")[1:]
                self._send_reply("235 Accepted")
            case "DATA":
                self._send_reply("354 Continue")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self._send_reply("250 Queued")
            case "QUIT":
                self._send_reply("221 Closing")
            case _:
                self._send_reply("250 OK")

    def _start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()
        self.server.was_encrypted = True

    def _send_reply(self, text):
        self.wfile.write(f"{text}\r\n".encode())
