from tests.journal.builders import build_plant_entry
from tests.record_sync import RecordClient, build_change


def test_saved_entry_is_listed(plants):
    plants.save_records(build_plant_entry())

    assert plants.list_records() == [build_plant_entry()]


def test_deleting_entry_of_meal_keeps_entry_from_picker(plants):
    picked, cooked = build_plant_entry(source="picker"), build_plant_entry(source="dinner")
    plants.save_records(picked, cooked)

    assert plants.post_changes(build_change(cooked, deleted=True)).json() == [picked]


def test_deletion_erases_content(plants, execute_sql):
    plants.save_records(build_plant_entry())

    plants.post_changes(build_change(build_plant_entry(), deleted=True))

    assert execute_sql("SELECT name, species FROM plant_entries") == [(None, None)]


def test_name_with_nul_is_rejected(plants):
    assert plants.save_records(build_plant_entry(name="ka\0le")).status_code == 422


def test_entry_beyond_daily_limit_is_rejected(plants):
    plants.save_records(*(build_plant_entry(name=f"plant {index}") for index in range(500)))

    response = plants.save_records(build_plant_entry())

    assert response.status_code == 422
    assert len(plants.list_records()) == 500


def test_statement_count_does_not_grow_with_change_count(plants, sql_statements):
    entries = [build_plant_entry(name=f"plant {index}") for index in range(50)]
    sql_statements.clear()

    plants.save_records(*entries)

    assert len(sql_statements) == 6


def test_other_user_sees_no_entry(client, plants, other_user):
    plants.save_records(build_plant_entry()).raise_for_status()

    assert RecordClient(client, other_user, "/v1/journal/plants").list_records() == []


def test_entries_are_deleted_with_account(plants, execute_sql):
    plants.save_records(build_plant_entry()).raise_for_status()

    execute_sql("DELETE FROM users")

    assert execute_sql("SELECT * FROM plant_entries") == []
