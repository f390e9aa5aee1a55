"""Creates a user's records through the API."""

from datetime import UTC, datetime
from uuid import uuid4

from dev.sample_accounts import SAMPLE_ANSWERS, generate_kit_code
from dev.sample_reports import build_sample_report
from tests.factories import register_push_token

SHOPPING_ITEM = {"id": "1", "text": "Limes", "foodId": None, "category": "Fruit", "checked": False}
CHECK_IN = {"stoolType": 4, "comfort": 3, "symptoms": [], "redFlags": []}
PLANT_ENTRY = {"name": "leek", "source": "picker", "species": "leek"}
PLANNED_MEAL = {"mealType": "dinner", "servings": 2, "cooked": False}


class AccountBuilder:
    def __init__(self, client, lab_headers, user):
        self.client = client
        self.lab_headers = lab_headers
        self.user = user

    def send_as_user(self, method, path, body=None):
        return self.client.request(method, f"/v1{path}", json=body, headers=self.user.headers)

    def send_as_lab(self, method, path, body=None):
        return self.client.request(method, f"/v1/lab{path}", json=body, headers=self.lab_headers)

    def link_kit(self, code):
        body = {"code": code, "collectedOn": get_today(), "timeZone": "UTC"}
        return self.send_as_user("POST", "/kits", body)

    def publish_report(self, code):
        report = build_sample_report(code, datetime.now(UTC)).model_dump(mode="json")
        return self.send_as_lab("PUT", f"/reports/report-{code}", report)

    def sync_record(self, path, record):
        now = datetime.now(UTC).isoformat()
        change = {"date": get_today(), "deleted": False, "updatedAt": now, **record}
        body = {"sentAt": now, "deviceId": str(uuid4()), "changes": [change]}
        return self.send_as_user("POST", f"{path}/sync", body)

    def delete_account(self, *, delete_reports=False):
        return self.send_as_user("DELETE", f"/me?deleteReports={delete_reports}")

    def add_registered_kit(self):
        code = generate_kit_code()
        self.send_as_lab("POST", "/kits", {"kitCodes": [code]}).raise_for_status()
        return code

    def add_linked_kit(self):
        code = self.add_registered_kit()
        self.link_kit(code).raise_for_status()
        return code

    def add_answered_kit(self):
        code = self.add_linked_kit()
        body = {"answers": SAMPLE_ANSWERS.model_dump(mode="json")}
        self.send_as_user("POST", f"/kits/{code}/questionnaire/submit", body).raise_for_status()
        return code

    def add_sent_kit(self):
        code = self.add_answered_kit()
        body = {"sentOn": get_today(), "timeZone": "UTC"}
        self.send_as_user("POST", f"/kits/{code}/sent", body).raise_for_status()
        return code

    def add_sent_and_unlinked_kit(self):
        code = self.add_sent_kit()
        self.send_as_user("DELETE", f"/kits/{code}").raise_for_status()
        return code

    def add_failed_kit(self):
        """The lab received it, although the user never marked it as sent."""
        code = self.add_linked_kit()
        body = {"status": "failed", "receivedOn": get_today(), "failureReason": "Too little DNA."}
        self.send_as_lab("PUT", f"/kits/{code}/status", body).raise_for_status()
        return code

    def add_reported_kit(self):
        code = self.add_sent_kit()
        self.publish_report(code).raise_for_status()
        return code

    def populate_every_table(self, recipe_id):
        """A new table of user data needs a row here, or test_tables.py fails."""
        register_push_token(self.client, self.user, token=self.user.id)
        self.add_reported_kit()
        self.add_sent_and_unlinked_kit()
        self.add_failed_kit()
        requests = [
            ("POST", "/auth/code", {"email": self.user.email}),
            ("PUT", "/me/password", {"password": "correct horse battery"}),
            ("PUT", f"/favourites/{recipe_id}", None),
        ]
        for method, path, body in requests:
            self.send_as_user(method, path, body).raise_for_status()
        records_by_path = {
            "/shopping-items": SHOPPING_ITEM,
            "/journal/check-ins": CHECK_IN,
            "/journal/plants": PLANT_ENTRY,
            "/meal-plan": {**PLANNED_MEAL, "recipeId": recipe_id},
        }
        for path, record in records_by_path.items():
            self.sync_record(path, record).raise_for_status()


def get_today():
    return datetime.now(UTC).date().isoformat()
