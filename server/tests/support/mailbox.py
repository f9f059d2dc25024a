import re
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


class Mailbox:
    """An aiosmtpd handler that keeps the messages by recipient."""

    def __init__(self, port: int) -> None:
        self.port = port
        self.messages: dict[str, list[EmailMessage]] = {}

    async def receive_message(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.messages.setdefault(recipient, []).append(message)
        return "250 OK"

    def get_latest_code(self, email: str) -> str:
        text = self.messages[email][-1].get_body(("plain",)).get_content()
        return re.findall(r"\b\d{6}\b", text)[0]


# aiosmtpd looks the hook up by this name.
Mailbox.handle_DATA = Mailbox.receive_message
