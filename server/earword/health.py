from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from earword.dependencies import State
from earword.schemas import CamelModel

router = APIRouter(tags=["health"])


class Health(CamelModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(state: State) -> Health:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    with state.session_factory.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
