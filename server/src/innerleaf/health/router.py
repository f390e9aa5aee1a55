from typing import Literal

from fastapi import APIRouter, Request
from redis import RedisError
from sqlalchemy import select

from innerleaf.database import Session
from innerleaf.errors import ServiceUnavailableError, describe_errors
from innerleaf.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Readiness(ApiModel):
    database: Literal["up"]
    redis: Literal["up", "down"]


@router.head("/live", status_code=204, include_in_schema=False)
@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Answer as long as the process serves requests."""


@router.get("/ready", responses=describe_errors(ServiceUnavailableError))
async def check_readiness(request: Request, session: Session) -> Readiness:
    """503 without PostgreSQL. Without Redis the status is 200, because only live events stop."""
    await session.execute(select(1))
    try:
        await request.app.state.redis.ping()
    except RedisError:
        return Readiness(database="up", redis="down")
    return Readiness(database="up", redis="up")
