"""The base model and field types of request and response bodies."""

from typing import Annotated, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot store NUL, so every string in a request uses this pattern.
WITHOUT_NUL = r"^[^\x00]*$"

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=WITHOUT_NUL)]
ShortText = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=80)]

Item = TypeVar("Item")
# For a request's list that is nested or has no max_length. Otherwise pydantic builds an error for
# each invalid item, and a 1 MB body takes seconds and a gigabyte of memory.
FailFastList = Annotated[list[Item], Field(fail_fast=True)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )
