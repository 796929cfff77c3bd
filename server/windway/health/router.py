from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from windway.context import ContextDep
from windway.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: ContextDep) -> Health:
    """Answers 503 while MySQL or Redis is unreachable."""
    with context.database() as session:
        session.exec(select(1))
    context.redis.ping()
    return Health(status="ok")
