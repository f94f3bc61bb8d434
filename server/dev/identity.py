"""A stand-in identity provider that signs anyone in under the name they give."""

import re
from ipaddress import ip_address

from starlette.types import ASGIApp, Receive, Scope, Send

from earword.accounts.identity import Identity
from earword.accounts.schemas import SignInRequest
from earword.errors import UnauthorizedError

LOGIN_NAME_PATTERN = re.compile(r"[a-z0-9-]{1,64}")


class StandInIdentityProvider:
    def redeem_code(self, request: SignInRequest) -> Identity:
        if not LOGIN_NAME_PATTERN.fullmatch(request.code):
            raise UnauthorizedError(f"A test login must match {LOGIN_NAME_PATTERN.pattern}.")
        return Identity("earword-dev", subject=request.code, email=f"{request.code}@example.com")


class LoopbackSignInMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("path") == "/auth/signin" and not ip_address(scope["client"][0]).is_loopback:
            error = UnauthorizedError(
                "Test logins work from this computer only, unless EARWORD_DEV_ALLOW_NETWORK=1."
            )
            await error.build_response()(scope, receive, send)
        else:
            await self.app(scope, receive, send)
