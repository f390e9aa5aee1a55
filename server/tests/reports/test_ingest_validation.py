import pytest

from tests.reports.builders import (
    REPORT_ID,
    build_food,
    build_foods,
    build_report,
    build_scores,
    put_report,
    read_json,
)

SCORES = build_report("")["scores"]
SUPPLEMENT = {"type": "prebiotic", "name": "Inulin", "reason": "Feeds bifidobacteria."}


def build_profiles(similarity_pct):
    return [{"condition": "Type 2 diabetes", "similarityPct": similarity_pct}]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"scores": SCORES[:-1]}, "scores"),
        ({"scores": [*SCORES, SCORES[0]]}, "scores"),
        ({"scores": build_scores("microbiome_diversity", key="mood")}, "scores.1.key"),
        ({"scores": build_scores("microbiome_diversity", value=-1)}, "scores.1.value"),
        ({"scores": build_scores("microbiome_diversity", value=100.1)}, "scores.1.value"),
        ({"scores": build_scores("microbiome_diversity", value=float("nan"))}, "scores.1.value"),
        ({"scores": build_scores("microbiome_diversity", value=True)}, "scores.1.value"),
        ({"scores": build_scores("microbiome_age", value=121)}, "scores.0.value"),
        ({"scores": build_scores("microbiome_age", band=None)}, "scores.0"),
        ({"similarProfiles": build_profiles(101)}, "similarProfiles.0.similarityPct"),
        ({"similarProfiles": build_profiles(0.34)}, "similarProfiles.0.similarityPct"),
        ({"similarProfiles": build_profiles(True)}, "similarProfiles.0.similarityPct"),
        ({"similarProfiles": build_profiles(5) * 101}, "similarProfiles"),
        ({"foodScores": [build_food(), build_food(foodId=" leek ")]}, "foodScores"),
        ({"foodScores": [build_food(score=10.1)]}, "foodScores.0.score"),
        ({"foodScores": [build_food(score=float("inf"))]}, "foodScores.0.score"),
        ({"foodScores": [build_food(score=False)]}, "foodScores.0.score"),
        ({"foodScores": [build_food(name=" ")]}, "foodScores.0.name"),
        ({"foodScores": [build_food(name="Le\x00ek")]}, "foodScores.0.name"),
        ({"foodScores": [build_food(aliases=["\ud800"])]}, "foodScores.0.aliases.0"),
        ({"foodScores": build_foods(5001)}, "foodScores"),
        ({"supplements": [{**SUPPLEMENT, "type": "vitamin"}]}, "supplements.0.type"),
        ({"supplements": [SUPPLEMENT] * 101}, "supplements"),
        ({"issuedAt": "2026-09-12T09:30:00"}, "issuedAt"),
        ({"issuedAt": "2999-01-01T00:00:00Z"}, "issuedAt"),
        ({"issuedAt": "0001-01-01T00:00:00+14:00"}, "issuedAt"),
        ({"modelVersion": ""}, "modelVersion"),
        ({"kitCode": "7KQ2M9XA4Q"}, "kitCode"),
    ],
)
def test_an_invalid_report_gives_422_that_names_the_field(
    client, kit_code, overrides, expected_field
):
    response = put_report(client, kit_code, **overrides)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


def test_a_missing_score_is_named(client, kit_code):
    response = put_report(client, kit_code, scores=SCORES[:-1])

    assert "sleep_quality" in response.json()["message"]


def test_an_invalid_report_stores_nothing(client, user, kit_code):
    put_report(client, kit_code, foodScores=[*build_foods(10), build_food(score=11)])

    assert read_json(client, user, "reports") == []
    assert read_json(client, user, "kits")[0]["status"] == "sent"


def test_an_invalid_replacement_keeps_the_stored_report(client, user, kit_code):
    put_report(client, kit_code, foodScores=build_foods(2))

    put_report(client, kit_code, foodScores=[build_food(score=11)])

    assert len(read_json(client, user, f"reports/{REPORT_ID}/foods")) == 2


def test_any_utc_offset_is_accepted(client, user, kit_code):
    put_report(client, kit_code, issuedAt="2026-09-12T23:30:00+23:00")

    assert read_json(client, user, "reports")[0]["issuedAt"] == "2026-09-12T00:30:00Z"


def test_a_report_with_5000_foods_may_exceed_the_usual_body_limit(client, user, kit_code):
    foods = [{**food, "aliases": ["a" * 200]} for food in build_foods(5000)]

    put_report(client, kit_code, foodScores=foods)

    assert len(read_json(client, user, f"reports/{REPORT_ID}/foods")) == 5000


def test_a_report_over_5_mb_gives_413(client, kit_code):
    assert put_report(client, kit_code, padding="a" * 5 * 1024 * 1024).status_code == 413


def test_an_invalid_report_id_gives_422(client, kit_code):
    assert put_report(client, kit_code, "report%00").status_code == 422
