"""Applies a sync request to one user's items, with no I/O."""

from collections.abc import Iterable
from datetime import datetime

from innerleaf.clock_skew import EditStamp, compute_fingerprint, correct_edit_time
from innerleaf.shopping.item_state import ItemState, get_duplicate_keys, merge_quantities
from innerleaf.shopping.schemas import (
    MAX_ITEM_COUNT,
    MAX_SOURCE_COUNT,
    MAX_TEXT_LENGTH,
    REJECTION_MESSAGES,
    RejectedChange,
    RejectionReason,
    ShoppingChange,
    ShoppingSyncRequest,
    ShoppingSyncResult,
)


class ShoppingList:
    """Needs every live item, and each tombstone that the request names by id or alias."""

    def __init__(self, items: Iterable[ItemState]) -> None:
        self.changed_items: dict[str, ItemState] = {}
        self.removed_ids: list[str] = []
        self._items_by_id: dict[str, ItemState] = {}
        self._live_items: dict[str, ItemState] = {}
        self._live_items_by_key: dict[str, ItemState] = {}
        for item in items:
            self._add_to_indexes(item)

    def apply_request(
        self, request: ShoppingSyncRequest, received_at: datetime
    ) -> ShoppingSyncResult:
        rejected_changes = []
        for change in request.changes:
            edited_at = correct_edit_time(change.updated_at, request.sent_at, received_at)
            if reason := self._apply_once(change, EditStamp(edited_at, request.device_id)):
                message = REJECTION_MESSAGES[reason]
                rejected_changes.append(
                    RejectedChange(id=change.id, reason=reason, message=message)
                )
        return ShoppingSyncResult(
            items=sorted(self._live_items.values(), key=lambda item: (item.created_at, item.id)),
            merged_ids={
                change.id: item.id
                for change in request.changes
                if (item := self._items_by_id.get(change.id)) and item.id != change.id
            },
            rejected_changes=rejected_changes,
        )

    def _apply_once(self, change: ShoppingChange, stamp: EditStamp) -> RejectionReason | None:
        if not 1 <= len(change.text) <= MAX_TEXT_LENGTH:
            return RejectionReason.INVALID_TEXT
        item = self._items_by_id.get(change.id) or ItemState.create_tombstone(change, stamp)
        fingerprint = compute_fingerprint(change)
        if fingerprint in item.receipts:
            return item.receipts[fingerprint]

        reason = self._check_limits(item, change, stamp)
        item.add_receipts({fingerprint: reason})
        self._remove_from_live_indexes(item)
        if reason is None and stamp.supersedes(item.stamp):
            item.overwrite_content(change, stamp)
            item = self._merge_with_duplicates(item)
        elif reason is None:
            # A recipe that another device added earlier still needs its amount.
            item.quantities = merge_quantities(change.quantities or {}, item.quantities)
        if item.deleted:
            item.erase_content()
        self._add_to_indexes(item)
        self.changed_items[item.id] = item
        return reason

    def _check_limits(
        self, item: ItemState, change: ShoppingChange, stamp: EditStamp
    ) -> RejectionReason | None:
        duplicates = self._find_duplicates(change)
        if change.quantities:
            existing = {
                source: amounts
                for other in [item, *duplicates]
                for source, amounts in other.quantities.items()
            }
            if len(merge_quantities(existing, change.quantities)) > MAX_SOURCE_COUNT:
                return RejectionReason.TOO_MANY_SOURCES
        becomes_live = item.deleted and not change.deleted and stamp.supersedes(item.stamp)
        if becomes_live and not duplicates and len(self._live_items) >= MAX_ITEM_COUNT:
            return RejectionReason.TOO_MANY_ITEMS
        return None

    def _merge_with_duplicates(self, item: ItemState) -> ItemState:
        """Return the remaining item. One that was already listed keeps its id."""
        if item.deleted:
            return item
        for duplicate in self._find_duplicates(item):
            self._remove_from_live_indexes(duplicate)
            duplicate.merge_duplicate(item)
            self.changed_items.pop(item.id, None)
            self.removed_ids.append(item.id)
            item = duplicate
        return item

    def _find_duplicates(self, content: ItemState | ShoppingChange) -> list[ItemState]:
        matches = (self._live_items_by_key.get(key) for key in get_duplicate_keys(content))
        return list({match.id: match for match in matches if match}.values())

    def _add_to_indexes(self, item: ItemState) -> None:
        for item_id in [item.id, *item.alias_ids]:
            self._items_by_id[item_id] = item
        if not item.deleted:
            self._live_items[item.id] = item
            for key in get_duplicate_keys(item):
                self._live_items_by_key[key] = item

    def _remove_from_live_indexes(self, item: ItemState) -> None:
        if self._live_items.pop(item.id, None):
            for key in get_duplicate_keys(item):
                del self._live_items_by_key[key]
