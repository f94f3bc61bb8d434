from earword.errors import ApiError


class InvalidReceiptError(ApiError):
    status_code = 422
    code = "invalid_receipt"


class StoreNotConfiguredError(ApiError):
    status_code = 422
    code = "store_not_configured"


class NotStoreTesterError(ApiError):
    status_code = 422
    code = "not_store_tester"


class PurchaseOwnedError(ApiError):
    status_code = 409
    code = "purchase_owned_by_another_account"
