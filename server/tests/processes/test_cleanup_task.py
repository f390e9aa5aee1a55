from innerleaf.job_queue import get_celery_app
from tests.polling import wait_until


def test_the_worker_deletes_an_expired_session(user, redis_server, start_worker, execute_sql):
    execute_sql("UPDATE auth_sessions SET expires_at = now()")
    start_worker(sweep_seconds=3600)

    get_celery_app(redis_server.url).send_task("clean_up")

    assert wait_until(lambda: execute_sql("SELECT id FROM auth_sessions") == [])
