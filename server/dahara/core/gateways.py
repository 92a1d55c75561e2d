"""Interfaces to the outside world, which the entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import Protocol


class DeliveryError(Exception):
    """A gateway did not accept a message; the caller may retry."""


class EmailGateway(Protocol):
    async def send_email(self, *, to: str, subject: str, text: str) -> None: ...


class SmsGateway(Protocol):
    async def send_sms(self, *, to: str, text: str) -> None: ...


@dataclass(frozen=True)
class Gateways:
    email: EmailGateway
    sms: SmsGateway | None
