"""The message that carries a sign-in code."""

import asyncio
import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from html import escape
from urllib.parse import unquote

import aiosmtplib
from fastapi.concurrency import run_in_threadpool

from glassoff.accounts.codes import CODE_LIFETIME, is_current_code
from glassoff.accounts.mail_texts import CODE_MAIL_TEXTS
from glassoff.accounts.schemas import Language
from glassoff.config import get_settings
from glassoff.database import open_transaction

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 20
# About a minute in all, because a graceful shutdown waits for background tasks.
ATTEMPT_DELAYS_S = (0, 2, 4, 8, 16, 30)

HTML_TEMPLATE = """\
<!doctype html>
<html lang="{language}">
<body style="margin:0;padding:32px 20px;font-family:-apple-system,Helvetica,Arial,sans-serif">
<div style="max-width:420px;margin:0 auto">
<h1 style="font-family:Georgia,serif;font-size:28px">Glassoff</h1>
<p style="font-size:16px;line-height:24px">{instruction}</p>
<p style="font-size:36px;font-weight:700;letter-spacing:8px">{code}</p>
<p style="font-size:14px;line-height:20px;opacity:0.7">{footer}</p>
</div>
</body>
</html>
"""


def create_code_message(email: str, code: str, language: Language) -> EmailMessage:
    text = CODE_MAIL_TEXTS[language]
    instruction = text.instruction.format(minutes=CODE_LIFETIME // timedelta(minutes=1))
    message = EmailMessage()
    message["From"] = get_settings().mail_from
    message["To"] = email
    message["Subject"] = text.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(f"{instruction}\n\n{code}\n\n{text.footer}\n")
    html = HTML_TEMPLATE.format(
        language=language, instruction=escape(instruction), code=code, footer=escape(text.footer)
    )
    message.add_alternative(html, subtype="html")
    return message


async def send_message(message: EmailMessage, recipient: str) -> None:
    url = get_settings().smtp_url
    await aiosmtplib.send(
        message,
        recipients=[recipient],
        hostname=url.host,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=url.scheme == "smtps",
        start_tls=url.scheme == "smtp+starttls",
        timeout=SMTP_TIMEOUT_S,
    )


def is_code_awaited(email: str, code: str) -> bool:
    with open_transaction() as db_session:
        return is_current_code(db_session, email, code)


async def send_code(email: str, code: str, language: Language) -> None:
    """Runs after the response. Retries while SMTP is unreachable, until the code is replaced."""
    for delay_s in ATTEMPT_DELAYS_S:
        await asyncio.sleep(delay_s)
        if delay_s > 0 and not await run_in_threadpool(is_code_awaited, email, code):
            return
        try:
            await send_message(create_code_message(email, code, language), email)
            return
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the address, so only the error's type is logged.
            host = get_settings().smtp_url.host
            logger.error("A code was not sent through %s: %s", host, type(error).__name__)
            # The library's connection and timeout errors are OSErrors, and its refusals are not.
            if not isinstance(error, OSError):
                return
