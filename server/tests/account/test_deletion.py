import pytest

from tests.account.builders import AccountBuilder

KITS_WITH_A_SAMPLE = [
    AccountBuilder.add_sent_kit,
    AccountBuilder.add_sent_and_unlinked_kit,
    AccountBuilder.add_failed_kit,
    AccountBuilder.add_reported_kit,
]


def test_account_without_reports_needs_no_second_confirmation(account):
    assert account.delete_account().status_code == 204


def test_account_with_a_report_needs_a_second_confirmation(account):
    account.add_reported_kit()

    response = account.delete_account()

    assert response.status_code == 409
    assert response.json()["errorCode"] == "report_deletion_unconfirmed"


def test_deletion_revokes_the_tokens_of_every_device(client, account, sign_in):
    second_device = sign_in(account.user.email)

    account.delete_account()

    assert client.get("/v1/me", headers=second_device.headers).status_code == 401


def test_signing_in_again_creates_a_new_account(account, sign_in):
    account.delete_account()

    assert sign_in(account.user.email).id != account.user.id


@pytest.mark.parametrize(
    "add_kit", [AccountBuilder.add_linked_kit, AccountBuilder.add_answered_kit]
)
def test_unsent_kit_is_freed(account, other_account, add_kit):
    code = add_kit(account)

    account.delete_account()

    assert other_account.link_kit(code).json()["status"] == "linked"


@pytest.mark.parametrize("add_kit", KITS_WITH_A_SAMPLE)
def test_kit_with_a_sample_cannot_be_linked_again(account, other_account, add_kit):
    code = add_kit(account)

    account.delete_account(delete_reports=True)

    assert other_account.link_kit(code).status_code == 404


@pytest.mark.parametrize("add_kit", KITS_WITH_A_SAMPLE)
def test_lab_gets_410_for_a_kit_with_a_sample(account, add_kit):
    code = add_kit(account)

    account.delete_account(delete_reports=True)

    assert account.publish_report(code).status_code == 410


def test_registering_a_retired_kit_again_does_not_free_it(account):
    code = account.add_sent_kit()
    account.delete_account()

    account.send_as_lab("POST", "/kits", {"kitCodes": [code]})

    assert account.send_as_lab("GET", f"/kits/{code}").status_code == 410
