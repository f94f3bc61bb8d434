from fastapi import APIRouter, BackgroundTasks, Request

from earword.accounts.auth_sessions import create_auth_session, revoke_auth_session
from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentCaller
from earword.accounts.mail import send_deletion_confirmation
from earword.accounts.schemas import Account, SignInRequest, SignInResponse, User
from earword.accounts.service import build_account, delete_user
from earword.accounts.users import get_user, lock_user, upsert_user
from earword.audio_storage.deletions import delete_due_audio
from earword.dependencies import State
from earword.errors import describe_errors

router = APIRouter(tags=["accounts"], responses=describe_errors(*AUTHENTICATION_ERRORS))


@router.post("/auth/signin")
def sign_in(body: SignInRequest, request: Request, state: State) -> SignInResponse:
    """Redeem an authorization code; the first sign-in creates the account."""
    client_host = request.client.host if request.client else ""
    state.rate_limiter.count_request(f"signin:{client_host}", state.settings.sign_ins_per_minute)
    identity = state.adapters.identity_provider.redeem_code(body)
    with state.session_factory.begin() as session:
        user = upsert_user(session, identity)
        token = create_auth_session(session, user.id, state.settings.secret_key)
    return SignInResponse(token=token, user=User.from_row(user))


@router.post("/auth/signout", status_code=204)
def sign_out(caller: CurrentCaller) -> None:
    with caller.begin() as session:
        revoke_auth_session(session, caller.claims)


@router.get("/account")
def get_account(caller: CurrentCaller) -> Account:
    with caller.begin() as session:
        return build_account(session, get_user(session, caller.user_id))


@router.delete("/account", status_code=204)
def delete_account(caller: CurrentCaller, state: State, tasks: BackgroundTasks) -> None:
    with caller.begin() as session:
        user = lock_user(session, caller.user_id)
        delete_user(session, user)
    if state.adapters.mailer and user.email:
        tasks.add_task(send_deletion_confirmation, state.adapters.mailer, user.email)
    tasks.add_task(delete_due_audio, state.session_factory, state.adapters.audio_storage)
