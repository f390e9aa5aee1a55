"""Runs the shopping list merge over stdin and stdout, on a clock that the caller sets.

The app's three-device property test starts this. Each line in is one Command, and each line out is
one Reply. A dictionary stands in for the table.
"""

import sys
from datetime import datetime

from innerleaf.schemas import ApiModel
from innerleaf.shopping.item_state import ItemState
from innerleaf.shopping.merge import ShoppingList
from innerleaf.shopping.schemas import ShoppingSyncRequest, ShoppingSyncResult


class Command(ApiModel):
    list_id: int
    received_at: datetime
    request: ShoppingSyncRequest


class Reply(ApiModel):
    result: ShoppingSyncResult
    rows: list[ItemState]


def execute_command(command: Command, rows_by_id: dict[str, str]) -> Reply:
    shopping_list = ShoppingList(map(ItemState.model_validate_json, rows_by_id.values()))
    result = shopping_list.apply_request(command.request, command.received_at)
    for item_id in shopping_list.removed_ids:
        rows_by_id.pop(item_id, None)
    for item_id, item in shopping_list.changed_items.items():
        rows_by_id[item_id] = item.model_dump_json()
    return Reply(result=result, rows=list(map(ItemState.model_validate_json, rows_by_id.values())))


if __name__ == "__main__":
    rows_by_list: dict[int, dict[str, str]] = {}
    for line in sys.stdin:
        next_command = Command.model_validate_json(line)
        reply = execute_command(next_command, rows_by_list.setdefault(next_command.list_id, {}))
        print(reply.model_dump_json(), flush=True)
