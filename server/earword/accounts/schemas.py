from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from earword.field_types import StorableText, Timestamp
from earword.lessons.schemas import LessonQuota
from earword.schemas import CamelModel

Entitlement = Literal["free", "premium"]
SignInParameter = Annotated[StorableText, Field(min_length=1, max_length=4096)]


class SignInRequest(CamelModel):
    code: SignInParameter
    code_verifier: SignInParameter
    redirect_uri: SignInParameter
    nonce: SignInParameter


class User(CamelModel):
    id: UUID
    auth_subject: str
    email: str | None
    entitlement: Entitlement
    created_at: Timestamp


class SignInResponse(CamelModel):
    token: str
    user: User


class Account(CamelModel):
    user: User
    lesson_quota: LessonQuota
