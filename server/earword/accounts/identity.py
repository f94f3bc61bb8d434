from dataclasses import dataclass
from typing import Protocol

from earword.accounts.schemas import SignInRequest


@dataclass(frozen=True)
class Identity:
    """An account is identified by (issuer, subject), never by its email address."""

    issuer: str
    subject: str
    email: str | None


class IdentityProvider(Protocol):
    def redeem_code(self, request: SignInRequest) -> Identity:
        """Raise UnauthorizedError if the code does not prove an identity."""
        ...
