import pytest
from hypothesis import given
from hypothesis import strategies as st

from innerleaf.catalog.line_parser import parse_ingredient_line


@pytest.mark.parametrize(
    ("text", "amount", "unit", "description"),
    [
        ("250 g red lentils, rinsed", 250, "g", "red lentils, rinsed"),
        ("250g red lentils", 250, "g", "red lentils"),
        ("2 carrots", 2, None, "carrots"),
        ("2 large leeks", 2, None, "large leeks"),
        ("1/2 tsp salt", 0.5, "tsp", "salt"),
        ("1 1/2 cups milk", 1.5, "cup", "milk"),
        ("1-1/2 cups milk", 1.5, "cup", "milk"),
        ("1½ cups milk", 1.5, "cup", "milk"),
        ("¾ cup milk", 0.75, "cup", "milk"),
        ("1,5 litres water", 1.5, "l", "water"),
        ("1,000 g flour", 1000, "g", "flour"),
        ("Two Tablespoons of honey", 2, "tbsp", "honey"),
        ("1 T. honey", 1, "tbsp", "honey"),
        ("1 t honey", 1, "tsp", "honey"),
        ("4 fl oz cream", 4, "fl oz", "cream"),
        ("about 3 lbs potatoes", 3, "lb", "potatoes"),
        ("half a lemon", 0.5, None, "lemon"),
        ("2 dozen mussels", 24, None, "mussels"),
        ("a pinch of saffron", 1, "pinch", "saffron"),
        ("Pinch of saffron", None, "pinch", "saffron"),
        ("3 cloves garlic", 3, "clove", "garlic"),
        ("3 garlic cloves, sliced", 3, "clove", "garlic, sliced"),
        ("4 whole cloves", 4, None, "whole cloves"),
        ("4 cloves, crushed", 4, None, "cloves, crushed"),
        ("6 pork ribs", 6, None, "pork ribs"),
        ("2 heaped tsp cumin", 2, "tsp", "cumin (heaped)"),
        ("2 x 400g tins tomatoes", 2, "tin", "tomatoes (400g)"),
        ("1 (14-ounce) can tomatoes", 1, "can", "tomatoes (14-ounce)"),
        ("1 can (14 oz) tomatoes", 1, "can", "tomatoes (14 oz)"),
        ("1 cup (240 ml / 8 fl oz) milk", 1, "cup", "milk"),
        ("100g/4oz butter", 100, "g", "butter"),
        ("1 cup plus 2 tbsp flour", 1, "cup", "flour (plus 2 tbsp)"),
        ("Juice of 2 limes", 2, None, "limes, juice"),
        ("- 2 eggs", 2, None, "eggs"),
        ("Salt to taste", None, None, "Salt to taste"),
        ("Pound cake", None, None, "Pound cake"),
        ("2% milk", None, None, "2% milk"),
        ("1-inch piece of ginger", None, None, "1-inch piece of ginger"),
        ("1/0 cup milk", None, None, "1/0 cup milk"),
    ],
)
def test_splits_amount_unit_and_description(text, amount, unit, description):
    line = parse_ingredient_line(text)

    assert (line.amount, line.unit, line.description) == (amount, unit, description)


@pytest.mark.parametrize("text", ["2-3 tbsp oil", "2\N{EN DASH}3 tbsp oil", "2 to 3 tbsp oil"])
def test_reads_both_ends_of_a_range(text):
    line = parse_ingredient_line(text)

    assert (line.amount, line.amount_max, line.unit) == (2, 3, "tbsp")


def test_splits_name_from_preparation_at_the_first_comma():
    line = parse_ingredient_line("1 onion, large, sliced")

    assert (line.name, line.preparation) == ("onion", "large, sliced")


@given(st.text(min_size=1).filter(str.strip))
def test_any_text_gives_a_description(text):
    assert parse_ingredient_line(text).description


LINE_FRAGMENTS = st.lists(
    st.sampled_from(
        ["1", "1/2", "½", "-", "to", "cup", "g", "can", "of", "or", "(", ")", ",", "large", "a"]
    ),
    max_size=6,
)


@given(prefix=LINE_FRAGMENTS, suffix=LINE_FRAGMENTS)
def test_never_drops_a_food_from_the_description(prefix, suffix):
    line = parse_ingredient_line(" ".join([*prefix, "peanuts", *suffix]))

    assert "peanuts" in line.description
