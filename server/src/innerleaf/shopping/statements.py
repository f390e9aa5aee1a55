"""The SQL statements that read and write one user's items."""

from sqlalchemy import (
    Select,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    delete,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, aggregate_order_by, insert

from innerleaf.shopping.item_state import ItemState
from innerleaf.shopping.models import ShoppingItemRecord
from innerleaf.shopping.schemas import ShoppingItem

COLUMNS = ShoppingItemRecord.__table__.columns
STATE_COLUMNS = [COLUMNS[name] for name in ItemState.model_fields]
IS_OWNED = COLUMNS.user_id == bindparam("owner_id")
ITEM_IDS = bindparam("item_ids", type_=ARRAY(Text))


def aggregate_as_json(rows: Subquery) -> Select[str]:
    """Oldest first. pydantic decodes one JSON array faster than the driver decodes its rows."""
    ordered_row = aggregate_order_by(rows.table_valued(), rows.c.created_at, rows.c.id.collate("C"))
    return select(func.coalesce(cast(func.json_agg(ordered_row), Text), "[]"))


ITEM_COLUMNS = [COLUMNS[name] for name in ShoppingItem.model_fields]
SELECT_ITEMS = aggregate_as_json(select(*ITEM_COLUMNS).where(IS_OWNED, ~COLUMNS.deleted).subquery())

# Tombstones accumulate, so each is found through an index. With `id = ANY(...)` in place of the
# lateral lookup, or OR in place of UNION ALL, the planner scans all of the user's rows.
SELECT_TOMBSTONES = select(*STATE_COLUMNS).where(IS_OWNED, COLUMNS.deleted)
NAMED_IDS = func.unnest(ITEM_IDS).table_valued("id").render_derived()
NAMED_TOMBSTONE = SELECT_TOMBSTONES.where(COLUMNS.id == NAMED_IDS.c.id).limit(1).lateral()
HAS_ALIASES = COLUMNS.alias_ids != literal_column("'{}'")
STATES = union_all(
    select(*STATE_COLUMNS).where(IS_OWNED, ~COLUMNS.deleted),
    select(NAMED_TOMBSTONE).join_from(NAMED_IDS, NAMED_TOMBSTONE, true()),
    SELECT_TOMBSTONES.where(HAS_ALIASES, COLUMNS.alias_ids.overlap(ITEM_IDS)),
).subquery()
SELECT_STATES = aggregate_as_json(STATES)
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
