from tests.record_sync import get_date


def build_check_in(**overrides):
    return {
        "date": get_date(),
        "stoolType": 4,
        "comfort": 3,
        "symptoms": [{"symptom": "bloating", "severity": 2}],
        "redFlags": ["black_stool"],
    } | overrides


def build_plant_entry(**overrides):
    return {
        "date": get_date(),
        "name": "kale",
        "source": "picker",
        "species": "Brassica oleracea",
    } | overrides
