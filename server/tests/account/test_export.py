def export_account(account):
    return account.send_as_user("GET", "/me/export")


def test_export_holds_the_profile(account):
    profile = account.send_as_user("GET", "/me").json()

    assert export_account(account).json()["profile"] == profile


def test_export_holds_the_answers(account):
    account.add_answered_kit()

    [questionnaire] = export_account(account).json()["records"]["questionnaires"]

    assert questionnaire["answers"]["heightCm"] == 168


def test_export_holds_the_whole_report(account):
    code = account.add_reported_kit()
    food_scores = account.send_as_user("GET", f"/reports/report-{code}/foods").json()

    [report] = export_account(account).json()["records"]["reports"]

    assert (len(report["scores"]), report["foodScores"]) == (15, food_scores)


def test_export_holds_no_password_or_code_hash(account, recipe_id):
    account.populate_every_table(recipe_id)

    assert "$argon2" not in export_account(account).text
