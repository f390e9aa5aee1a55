from fastapi import APIRouter
from sqlalchemy import select

from innerleaf.database import Session
from innerleaf.errors import ServiceUnavailableError, describe_errors

router = APIRouter(prefix="/health", tags=["health"])


@router.head("/live", status_code=204, include_in_schema=False)
@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Answer as long as the process serves requests."""


@router.get("/ready", status_code=204, responses=describe_errors(ServiceUnavailableError))
async def check_readiness(session: Session) -> None:
    await session.execute(select(1))
