from fastapi import APIRouter

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentUserId
from earword.accounts.schemas import Account
from earword.accounts.service import build_account
from earword.billing.errors import InvalidReceiptError, PurchaseOwnedError, StoreNotConfiguredError
from earword.billing.revalidation import acknowledge_if_needed
from earword.billing.schemas import ReceiptRequest
from earword.billing.service import claim_purchase
from earword.dependencies import Adapters, Database, State
from earword.errors import InvalidRequestError, describe_errors

# Each submission uses the store's API quota, which all accounts share.
RECEIPTS_PER_MINUTE = 30

router = APIRouter(tags=["billing"], responses=describe_errors(*AUTHENTICATION_ERRORS))


@router.post(
    "/billing/receipts",
    responses=describe_errors(
        PurchaseOwnedError, InvalidRequestError, InvalidReceiptError, StoreNotConfiguredError
    ),
)
def submit_receipt(
    body: ReceiptRequest,
    user_id: CurrentUserId,
    database: Database,
    adapters: Adapters,
    state: State,
) -> Account:
    client = adapters.store_clients.get(body.store)
    if client is None:
        raise StoreNotConfiguredError(f"The server has no credentials for store {body.store}.")
    state.rate_limiter.count_request(f"receipts:{user_id}", RECEIPTS_PER_MINUTE)
    purchase = client.validate_receipt(body.receipt)
    with database.begin() as session:
        account = build_account(session, claim_purchase(session, user_id, purchase))
    acknowledge_if_needed(client, purchase)
    return account
