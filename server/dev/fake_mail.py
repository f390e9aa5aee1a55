"""An SMTP server on loopback that keeps each sign-in code and delivers nothing."""

import re
from collections.abc import Callable

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class FakeMailServer:
    def __init__(self, port: int, on_code: Callable[[str, str], None] | None = None) -> None:
        self.codes_by_email: dict[str, str] = {}
        self.controller = Controller(self, hostname="127.0.0.1", port=port)
        self._on_code = on_code

    async def handle_DATA(self, _: SMTP, __: Session, envelope: Envelope) -> str:  # noqa: N802
        match = re.search(rb"code is (\d{6})", envelope.original_content or b"")
        if match is None:
            return "554 The message holds no sign-in code"
        for recipient in envelope.rcpt_tos:
            self.codes_by_email[recipient] = match[1].decode()
            if self._on_code is not None:
                self._on_code(recipient, match[1].decode())
        return "250 OK"
