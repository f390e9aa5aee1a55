import pytest

from tests.factories import create_sent_kit, publish_sample_report


@pytest.fixture
def headers_by_scheme(user, lab_headers, admin_headers):
    return {"UserToken": user.headers, "LabKey": lab_headers, "AdminKey": admin_headers, None: {}}


@pytest.fixture
def path_parameters(client, user, recipe_id):
    """The ids of a recipe, and of a kit and a report that belong to `user`."""
    code = create_sent_kit(client, user)
    return {"code": code, "report_id": publish_sample_report(client, code), "recipe_id": recipe_id}
