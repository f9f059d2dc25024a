import re
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage, Message

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler


class Mailbox(MessageHandler):
    """Keeps the messages by recipient."""

    def __init__(self, port: int) -> None:
        super().__init__()
        self.port = port
        self.messages: dict[str, list[EmailMessage]] = {}

    def handle_message(self, message: Message) -> None:
        parsed = message_from_bytes(message.as_bytes(), policy=policy.default)
        self.messages.setdefault(str(parsed["X-RcptTo"]), []).append(parsed)

    def get_latest_code(self, email: str) -> str:
        text = self.messages[email][-1].get_body(("plain",)).get_content()
        return re.findall(r"\b\d{6}\b", text)[0]


@contextmanager
def run_mailbox(port: int) -> Iterator[Mailbox]:
    mailbox = Mailbox(port)
    controller = Controller(mailbox, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
