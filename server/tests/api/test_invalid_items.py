"""Collecting an error for each invalid item of a large collection takes seconds."""

import pytest
from pydantic import ValidationError

from innerleaf.account.schemas import ProfileUpdate
from innerleaf.journal.schemas import CheckInChange
from innerleaf.lab.schemas import KitRegistration, LabFoodScore, LabReport
from innerleaf.questionnaires.schemas import Answers, DraftAnswers
from innerleaf.shopping.schemas import ShoppingChange, ShoppingSyncRequest


@pytest.mark.parametrize(
    ("model", "field", "invalid_items"),
    [
        (ProfileUpdate, "allergies", [0] * 1000),
        (Answers, "symptoms", [0] * 1000),
        (DraftAnswers, "allergies", [0] * 1000),
        (CheckInChange, "symptoms", [0] * 1000),
        (CheckInChange, "redFlags", [0] * 1000),
        (KitRegistration, "kitCodes", [0] * 10_001),
        (LabReport, "scores", [0] * 1000),
        (LabReport, "foodScores", [0] * 5001),
        (LabFoodScore, "aliases", [0] * 100),
        (ShoppingSyncRequest, "changes", [0] * 501),
        (ShoppingChange, "quantities", {f"source-{index}": 0 for index in range(1000)}),
    ],
)
def test_many_invalid_items_give_one_error(model, field, invalid_items):
    with pytest.raises(ValidationError) as failure:
        model.model_validate({field: invalid_items})

    assert [error["loc"][0] for error in failure.value.errors()].count(field) == 1
