import asyncio
from contextlib import suppress

from innerleaf.main import cancel_task


def test_cancels_a_task_that_swallows_the_first_cancellation():
    async def swallow_one_cancellation():
        with suppress(asyncio.CancelledError):
            await asyncio.sleep(5)
        await asyncio.sleep(5)

    async def start_and_cancel_task():
        task = asyncio.create_task(swallow_one_cancellation())
        await asyncio.sleep(0)
        await cancel_task(task)
        return task

    assert asyncio.run(start_and_cancel_task()).cancelled()
