"""An SMTP server that delivers nothing: it prints each code and records each message.

Usage: mail_sink.py PORT MAILBOX_FILE. The mailbox gets one line of JSON per message.
"""

import json
import re
import signal
import sys
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

CODE_PATTERN = re.compile(r"\b\d{6}\b")


class MailboxHandler:
    def __init__(self, mailbox_path: Path) -> None:
        self.mailbox_path = mailbox_path

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        text = body.get_content() if body else ""
        match = CODE_PATTERN.search(text)
        code = match[0] if match else None
        with self.mailbox_path.open("a") as mailbox:
            for recipient in envelope.rcpt_tos:
                mail = {"to": recipient, "subject": message["Subject"], "text": text, "code": code}
                mailbox.write(json.dumps(mail) + "\n")
                print(f"{recipient}: {code or message['Subject']}")
        return "250 OK"


def main() -> None:
    port, mailbox_file = sys.argv[1:]
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    Controller(MailboxHandler(Path(mailbox_file)), hostname="127.0.0.1", port=int(port)).start()
    signal.pause()


if __name__ == "__main__":
    main()
