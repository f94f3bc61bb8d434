from fastapi import APIRouter

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentUserId
from earword.accounts.schemas import Account
from earword.billing.schemas import ReceiptRequest
from earword.errors import InvalidRequestError, describe_errors

router = APIRouter(tags=["billing"], responses=describe_errors(*AUTHENTICATION_ERRORS))


@router.post("/billing/receipts")
def submit_receipt(body: ReceiptRequest, user_id: CurrentUserId) -> Account:
    raise InvalidRequestError(f"No receipt validator is configured for store {body.store}.")
