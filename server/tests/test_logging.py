import json
import logging

import pytest
from pydantic import TypeAdapter, ValidationError

from innerleaf.logging_config import configure_logging

EMAIL = "maya@example.org"


@pytest.fixture
def library_logger():
    configure_logging()
    return logging.getLogger("library")


@pytest.fixture
def validation_error():
    with pytest.raises(ValidationError, match=EMAIL) as failure:
        TypeAdapter(int).validate_python(EMAIL)
    return failure.value


def test_an_exception_is_logged_without_its_input(library_logger, validation_error, capsys):
    library_logger.error("Failed", exc_info=validation_error)

    output = capsys.readouterr().out
    assert json.loads(output)["exception"]["type"].endswith("ValidationError")
    assert EMAIL not in output


def test_a_group_is_logged_with_its_members(library_logger, validation_error, capsys):
    library_logger.error("Failed", exc_info=ExceptionGroup(EMAIL, [validation_error]))

    output = capsys.readouterr().out
    assert json.loads(output)["exception"]["members"][0]["type"].endswith("ValidationError")
    assert EMAIL not in output


def test_a_library_record_omits_its_arguments(library_logger, capsys):
    library_logger.warning("Cannot reach %s", EMAIL)

    assert json.loads(capsys.readouterr().out)["event"] == "Cannot reach %s"


def test_an_exception_record_keeps_only_its_first_line(library_logger, validation_error, capsys):
    library_logger.error(f"Task failed\nfuture: {validation_error!r}", exc_info=validation_error)

    assert json.loads(capsys.readouterr().out)["event"] == "Task failed"
