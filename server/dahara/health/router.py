from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dahara.core.dependencies import Session
from dahara.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    return Health()


@router.get("/health/ready")
async def get_readiness(session: Session) -> Health:
    await session.execute(select(1))
    return Health()
