"""A local SMTP server that prints each message and records the sign-in code in it."""

import re
import signal
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from darsxona.context import get_settings
from dev.code_log import record_code
from dev.wsgi import app


class PrintingHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",))
        text = body.get_content() if body else ""
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n\n{text}", flush=True)
        if match := re.search(r"\b[0-9]{6}\b", text):
            with app.app_context():
                record_code(envelope.rcpt_tos[0], match.group())
        return "250 OK"


if __name__ == "__main__":
    with app.app_context():
        Controller(PrintingHandler(), "127.0.0.1", get_settings().mail_port).start()
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    signal.pause()
