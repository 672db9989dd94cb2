import email
import email.policy
import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.processes import TIMEOUT_SECONDS, find_free_port


class Inbox:
    def __init__(self, port):
        self.port = port
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return self.reply

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content())[0]


@contextmanager
def run_smtp_server(**options):
    inbox = Inbox(find_free_port())
    controller = Controller(
        inbox,
        hostname="127.0.0.1",
        port=inbox.port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
