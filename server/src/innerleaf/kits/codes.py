"""Kit codes: nine base-36 characters and a check digit."""

import re
import string
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

ALPHABET = string.digits + string.ascii_uppercase
SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")


def compute_check_digit(payload: str) -> str:
    return ALPHABET[sum(ALPHABET.index(character) for character in payload) % len(ALPHABET)]


def parse_kit_code(text: str) -> str:
    """Return the canonical code, ignoring case, spaces and hyphens."""
    compact_text = SEPARATORS.sub("", text)
    if not re.fullmatch(r"[0-9A-Za-z]{10}", compact_text):
        raise ValueError("kit code must have 10 characters from A-Z and 0-9")
    code = compact_text.upper()
    if code[-1] != compute_check_digit(code[:-1]):
        raise ValueError("kit code has a wrong check digit")
    return code


KitCode = Annotated[str, StringConstraints(max_length=40), AfterValidator(parse_kit_code)]
