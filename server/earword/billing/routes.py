from fastapi import APIRouter

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentCaller
from earword.accounts.schemas import Account
from earword.accounts.service import build_account
from earword.billing.errors import (
    InvalidReceiptError,
    NotStoreTesterError,
    PurchaseOwnedError,
    StoreNotConfiguredError,
)
from earword.billing.revalidation import acknowledge_if_needed
from earword.billing.schemas import ReceiptRequest
from earword.billing.service import claim_purchase
from earword.dependencies import State
from earword.errors import InvalidRequestError, describe_errors

# Each submission uses the store's API quota, which all accounts share.
RECEIPTS_PER_MINUTE = 30

router = APIRouter(tags=["billing"], responses=describe_errors(*AUTHENTICATION_ERRORS))


@router.post(
    "/billing/receipts",
    responses=describe_errors(
        PurchaseOwnedError,
        InvalidRequestError,
        InvalidReceiptError,
        NotStoreTesterError,
        StoreNotConfiguredError,
    ),
)
def submit_receipt(body: ReceiptRequest, caller: CurrentCaller, state: State) -> Account:
    caller.authenticate()
    client = state.adapters.store_clients.get(body.store)
    if client is None:
        raise StoreNotConfiguredError(f"The server has no credentials for store {body.store}.")
    caller.count_request("receipts", RECEIPTS_PER_MINUTE)
    purchase = client.validate_receipt(body.receipt)
    with state.session_factory.begin() as session:
        user = claim_purchase(session, caller.user_id, purchase, client.tester_subjects)
        account = build_account(session, user)
    acknowledge_if_needed(client, purchase)
    return account
