import json
from pathlib import Path

ACCOUNT_LIMITS = json.loads(
    (Path(__file__).parents[3] / "fixtures/account-limits.json").read_text(encoding="utf-8")
)
