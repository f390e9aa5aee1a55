CONTENT = {
    "foodId": "lemon",
    "category": "Fruit",
    "checked": True,
    "quantities": {"recipe-1": [{"amount": 1, "unit": None}]},
}
SELECT_CONTENT = "SELECT text, food_id, category, checked, quantities FROM shopping_items"
ERASED_CONTENT = ("", None, "", False, {})


def test_deletion_erases_content(phone, execute_sql):
    phone.sync_edit("a", "Lemon", **CONTENT)

    phone.sync_edit("a", "Lemon", deleted=True, **CONTENT)

    assert execute_sql(SELECT_CONTENT) == [ERASED_CONTENT]


def test_earlier_edit_adds_no_content_to_a_tombstone(phone, tablet, execute_sql):
    phone.sync_edit("a", "Lemon", deleted=True)

    tablet.sync_edit("a", "Lemon", minutes_ago=5, **CONTENT)

    assert execute_sql(SELECT_CONTENT) == [ERASED_CONTENT]
