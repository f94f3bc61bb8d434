"""Maps the outcome of a request to a store onto the API's errors."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

import httpx2
from authlib.common.errors import AuthlibBaseError
from pydantic import ValidationError

from earword.billing.errors import InvalidReceiptError
from earword.errors import ServiceUnavailableError

REQUEST_TIMEOUT_SEC = 10
UNKNOWN_PURCHASE_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


@contextmanager
def translate_store_errors(store_name: str) -> Iterator[None]:
    """The original errors are not chained, because they quote URLs that hold purchase tokens."""
    try:
        yield
    except httpx2.HTTPStatusError as error:
        status_code = error.response.status_code
        if status_code in UNKNOWN_PURCHASE_STATUSES:
            raise InvalidReceiptError(f"{store_name} does not know the purchase.") from None
        raise ServiceUnavailableError(f"{store_name} answered HTTP {status_code}.") from None
    except (httpx2.HTTPError, AuthlibBaseError, ValidationError) as error:
        raise ServiceUnavailableError(f"{store_name} failed: {type(error).__name__}.") from None
