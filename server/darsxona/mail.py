"""Outgoing e-mail."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from darsxona.context import get_settings

SMTP_TIMEOUT_SEC = 10


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        context = ssl.create_default_context()
        address = (settings.mail_server, settings.mail_port)
        host: smtplib.SMTP
        if settings.mail_use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SEC, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SEC)
            if settings.mail_use_tls:
                host.starttls(context=context)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def send_mail(message: Message) -> None:
    """Send `message`. Raises `OSError`, which includes `SMTPException`, on failure."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
