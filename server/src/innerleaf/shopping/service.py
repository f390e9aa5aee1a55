from datetime import UTC, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, Uuid, any_, bindparam, cast, column, delete, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.service import get_user
from innerleaf.shopping.item_state import ItemState
from innerleaf.shopping.merge import ShoppingList
from innerleaf.shopping.models import ShoppingItemRecord
from innerleaf.shopping.schemas import ShoppingItem, ShoppingSyncRequest, ShoppingSyncResult

ITEMS_ADAPTER = TypeAdapter(list[ShoppingItem])
STATES_ADAPTER = TypeAdapter(list[ItemState])

COLUMNS = ShoppingItemRecord.__table__.columns
STATE_COLUMNS = [COLUMNS[name] for name in ItemState.model_fields]
IS_OWNED = COLUMNS.user_id == bindparam("owner_id")
ITEM_IDS = bindparam("item_ids", type_=ARRAY(Text))

SELECT_ITEMS = (
    select(*(COLUMNS[name] for name in ShoppingItem.model_fields))
    .where(IS_OWNED, ~COLUMNS.deleted)
    .order_by(COLUMNS.created_at, COLUMNS.id.collate("C"))
)
SELECT_STATES = select(*STATE_COLUMNS).where(
    IS_OWNED,
    or_(~COLUMNS.deleted, COLUMNS.id == any_(ITEM_IDS), COLUMNS.alias_ids.overlap(ITEM_IDS)),
)
DELETE_ITEMS = delete(ShoppingItemRecord).where(IS_OWNED, COLUMNS.id == any_(ITEM_IDS))

# The rows travel as one JSON array, so any number of them is one statement.
JSON_ROWS = (
    func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
    .table_valued(*(column(source.name, source.type) for source in STATE_COLUMNS))
    .render_derived(with_types=True)
)
INSERT_STATES = insert(ShoppingItemRecord).from_select(
    [COLUMNS.user_id, *STATE_COLUMNS], select(bindparam("owner_id", type_=Uuid), JSON_ROWS)
)
UPSERT_STATES = INSERT_STATES.on_conflict_do_update(
    index_elements=[COLUMNS.user_id, COLUMNS.id],
    set_={name: INSERT_STATES.excluded[name] for name in ItemState.model_fields if name != "id"},
)


async def list_items(session: AsyncSession, user_id: UUID) -> list[ShoppingItem]:
    result = await session.execute(SELECT_ITEMS, {"owner_id": user_id})
    return ITEMS_ADAPTER.validate_python([row._asdict() for row in result])


async def sync_items(
    session: AsyncSession, user_id: UUID, request: ShoppingSyncRequest
) -> ShoppingSyncResult:
    # Read before the lock, so that waiting for it does not make the edits seem later.
    received_at = datetime.now(UTC)
    # The lock serialises one user's syncs, so two devices cannot insert duplicates.
    await get_user(session, user_id, for_update=True)
    connection = await session.connection()
    owner = {"owner_id": user_id}
    change_ids = [change.id for change in request.changes]
    rows = await connection.execute(SELECT_STATES, owner | {"item_ids": change_ids})
    shopping_list = ShoppingList(STATES_ADAPTER.validate_python([row._asdict() for row in rows]))

    result = shopping_list.apply_request(request, received_at)

    if shopping_list.removed_ids:
        await connection.execute(DELETE_ITEMS, owner | {"item_ids": shopping_list.removed_ids})
    if changed_items := list(shopping_list.changed_items.values()):
        rows_json = STATES_ADAPTER.dump_json(changed_items, by_alias=False).decode()
        await connection.execute(UPSERT_STATES, owner | {"rows_json": rows_json})
    return result
