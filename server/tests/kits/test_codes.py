import pytest
from hypothesis import given
from hypothesis import strategies as st

from innerleaf.kits.codes import ALPHABET, compute_check_digit, parse_kit_code
from tests.shared_fixtures import read_fixture

CASES = read_fixture("kit-codes")

valid_codes = st.text(ALPHABET, min_size=9, max_size=9).map(
    lambda payload: payload + compute_check_digit(payload)
)


@pytest.mark.parametrize("case", CASES["valid"], ids=lambda case: case["text"])
def test_valid_text_gives_the_canonical_code(case):
    assert parse_kit_code(case["text"]) == case["code"]


@pytest.mark.parametrize("case", CASES["invalid"], ids=lambda case: case["text"])
def test_invalid_text_is_rejected(case):
    with pytest.raises(ValueError, match="kit code"):
        parse_kit_code(case["text"])


@given(valid_codes, st.text(" -\t", max_size=3))
def test_case_and_separators_are_ignored(code, separator):
    assert parse_kit_code(separator.join(code.lower())) == code


@given(valid_codes, st.integers(0, 9), st.integers(1, 35))
def test_any_single_wrong_character_is_detected(code, index, offset):
    wrong_character = ALPHABET[(ALPHABET.index(code[index]) + offset) % 36]

    with pytest.raises(ValueError, match="check digit"):
        parse_kit_code(code[:index] + wrong_character + code[index + 1 :])
