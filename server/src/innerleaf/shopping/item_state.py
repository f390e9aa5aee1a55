"""One item as the sync sees it, and how an edit or a duplicate changes it."""

import unicodedata
from datetime import datetime
from uuid import UUID

from innerleaf.clock_skew import EditStamp
from innerleaf.shopping.schemas import (
    MAX_CHANGE_COUNT,
    Quantity,
    RejectionReason,
    ShoppingChange,
    ShoppingItem,
)

MAX_RECEIPT_COUNT = 2 * MAX_CHANGE_COUNT
MAX_ALIAS_COUNT = MAX_CHANGE_COUNT

Quantities = dict[str, list[Quantity]]
# The outcome of each change received, by fingerprint and oldest first, to recognise a replay.
Receipts = dict[str, RejectionReason | None]


def get_duplicate_keys(item: ShoppingItem | ShoppingChange) -> list[str]:
    """Two items are duplicates if they share a key. The app applies the same rule."""
    text_key = "text:" + " ".join(unicodedata.normalize("NFKD", item.text).upper().split())
    return [text_key, f"food:{item.food_id}"] if item.food_id else [text_key]


def merge_quantities(earlier: Quantities, later: Quantities) -> Quantities:
    return {source: amounts for source, amounts in (earlier | later).items() if amounts}


class ItemState(ShoppingItem):
    deleted: bool
    edited_at: datetime
    device_id: UUID | None
    receipts: Receipts

    @classmethod
    def create_tombstone(cls, change: ShoppingChange, stamp: EditStamp) -> "ItemState":
        """Return the state of an id before its first change applies."""
        return cls(
            id=change.id,
            text="",
            food_id=None,
            category="",
            checked=False,
            deleted=True,
            quantities={},
            alias_ids=[],
            receipts={},
            created_at=stamp.edited_at,
            edited_at=stamp.edited_at,
            device_id=stamp.device_id,
        )

    @property
    def stamp(self) -> EditStamp:
        return EditStamp(self.edited_at, self.device_id)

    def add_receipts(self, receipts: Receipts) -> None:
        self.receipts.update(receipts)
        for fingerprint in list(self.receipts)[:-MAX_RECEIPT_COUNT]:
            del self.receipts[fingerprint]

    def overwrite_content(self, content: "ShoppingChange | ItemState", stamp: EditStamp) -> None:
        self.text = content.text
        self.food_id = content.food_id
        self.category = content.category
        self.checked = content.checked
        self.deleted = content.deleted
        self.quantities = merge_quantities(self.quantities, content.quantities or {})
        self.edited_at = max(self.edited_at, stamp.edited_at)
        self.device_id = stamp.device_id

    def erase_content(self) -> None:
        self.text = ""
        self.food_id = None
        self.category = ""
        self.checked = False
        self.quantities = {}

    def merge_duplicate(self, duplicate: "ItemState") -> None:
        """Keep this id, the later edit's content, and the amounts, ids and receipts of both."""
        food_id = self.food_id or duplicate.food_id
        if duplicate.stamp.supersedes(self.stamp):
            self.overwrite_content(duplicate, duplicate.stamp)
        else:
            self.quantities = merge_quantities(duplicate.quantities, self.quantities)
        self.food_id = self.food_id or food_id
        self.alias_ids = [*self.alias_ids, *duplicate.alias_ids, duplicate.id][-MAX_ALIAS_COUNT:]
        self.add_receipts(duplicate.receipts)
