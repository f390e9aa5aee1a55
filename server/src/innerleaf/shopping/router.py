from fastapi import APIRouter

from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.shopping import service
from innerleaf.shopping.schemas import ShoppingItem, ShoppingSyncRequest, ShoppingSyncResult

router = APIRouter(prefix="/shopping-items", tags=["shopping"])


@router.get("")
async def list_shopping_items(session: Session, user_id: CurrentUserId) -> list[ShoppingItem]:
    """The live items, oldest first."""
    return await service.list_items(session, user_id)


@router.post("/sync")
async def sync_shopping_items(
    request: ShoppingSyncRequest, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> ShoppingSyncResult:
    """Apply the changes in order. The later edit wins per item, and a replay changes nothing."""
    result = await service.sync_items(session, user_id, request)
    publisher.publish_change(user_id, Resource.SHOPPING_ITEMS)
    return result
