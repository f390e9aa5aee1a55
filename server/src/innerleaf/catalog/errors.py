from pydantic import ValidationError


class CatalogError(Exception):
    """A catalog file or record is invalid. The message is addressed to the operator."""


def describe_validation_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}".removeprefix(": ")
        for detail in error.errors()
    )
