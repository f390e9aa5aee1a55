from datetime import UTC, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.service import lock_user
from innerleaf.shopping.item_state import ItemState
from innerleaf.shopping.merge import ShoppingList
from innerleaf.shopping.schemas import ShoppingItem, ShoppingSyncRequest, ShoppingSyncResult
from innerleaf.shopping.statements import DELETE_ITEMS, SELECT_ITEMS, SELECT_STATES, UPSERT_STATES

ITEMS_ADAPTER = TypeAdapter(list[ShoppingItem])
STATES_ADAPTER = TypeAdapter(list[ItemState])


async def list_items(session: AsyncSession, user_id: UUID) -> list[ShoppingItem]:
    result = await session.execute(SELECT_ITEMS, {"owner_id": user_id})
    return ITEMS_ADAPTER.validate_json(result.scalar_one())


async def sync_items(
    session: AsyncSession, user_id: UUID, request: ShoppingSyncRequest
) -> ShoppingSyncResult:
    # Read before the lock, so that waiting for it does not make the edits seem later.
    received_at = datetime.now(UTC)
    # The lock serialises one user's syncs, so two devices cannot insert duplicates.
    await lock_user(session, user_id)
    connection = await session.connection()
    owner = {"owner_id": user_id}
    change_ids = [change.id for change in request.changes]
    rows = await connection.execute(SELECT_STATES, owner | {"item_ids": change_ids})
    shopping_list = ShoppingList(STATES_ADAPTER.validate_json(rows.scalar_one()))

    result = shopping_list.apply_request(request, received_at)

    if shopping_list.removed_ids:
        await connection.execute(DELETE_ITEMS, owner | {"item_ids": shopping_list.removed_ids})
    if changed_items := list(shopping_list.changed_items.values()):
        rows_json = STATES_ADAPTER.dump_json(changed_items, by_alias=False).decode()
        await connection.execute(UPSERT_STATES, owner | {"rows_json": rows_json})
    return result
