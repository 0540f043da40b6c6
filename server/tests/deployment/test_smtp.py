"""SmtpMailer against a mail server that requires encryption and a login."""

import smtplib
import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from gatefold.clock import get_current_time
from tests.deployment.smtp_server import run_smtp_server

USERNAME = "gatefold"
PASSWORD = "smtp password"


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
def certificate_path(tmp_path, monkeypatch):
    """The PEM file of a trusted, self-signed certificate for 127.0.0.1, with its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Mail server")
    builder = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_current_time() - timedelta(days=1),
        not_valid_after=get_current_time() + timedelta(days=1),
    ).add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False)
    path = tmp_path / "certificate.pem"
    path.write_bytes(
        builder.sign(key, hashes.SHA256()).public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    return path


@pytest.fixture(params=["starttls", "tls"])
def smtp_security(request):
    return request.param


@pytest.fixture
def smtp_server(certificate_path, smtp_security):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    options = {
        "starttls": {"tls_context": context, "require_starttls": True, "auth_required": True},
        # aiosmtpd counts only STARTTLS as encryption.
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }
    with run_smtp_server(authenticator=authenticate_login, **options[smtp_security]) as server:
        yield server


@pytest.fixture
def send_mail(create_test_app, smtp_server, smtp_security):
    def send_with_login(password=PASSWORD):
        app = create_test_app(
            mailer=None,
            smtp_host=smtp_server.hostname,
            smtp_port=smtp_server.port,
            smtp_security=smtp_security,
            smtp_username=USERNAME,
            smtp_password=password,
        )
        app.extensions["mailer"].send_mail("ada@example.com", "Subject", "Body")

    return send_with_login


def test_mail_is_delivered_after_the_login(send_mail, smtp_server):
    send_mail()

    assert smtp_server.handler.messages.get_nowait()["X-RcptTo"] == "ada@example.com"


def test_wrong_password_raises_an_error(send_mail):
    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_mail(password="wrong")


def test_untrusted_certificate_is_refused(send_mail, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail()
