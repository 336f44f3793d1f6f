import asyncio
from datetime import timedelta
from uuid import uuid4

BATCH_ID = str(uuid4())
MOBILES = ["+919876543210", "+919876543211", "+919876543212"]


async def test_repeated_batch_returns_the_same_recipients(post_batch):
    first = await post_batch(*MOBILES, "112", id=BATCH_ID)
    second = await post_batch(*MOBILES, "112", id=BATCH_ID)

    assert second.json()["recipients"] == first.json()["recipients"]


async def test_batch_repeated_after_the_cooldown_sends_nothing(
    send_batch, clock, list_texted_phones
):
    await send_batch(*MOBILES, id=BATCH_ID)
    clock.advance_time(timedelta(days=8))

    await send_batch(*MOBILES, id=BATCH_ID)

    assert await list_texted_phones() == MOBILES


async def test_concurrent_repeats_all_succeed(post_batch):
    responses = await asyncio.gather(*(post_batch(id=BATCH_ID) for _ in range(4)))

    assert [response.json()["recipients"][0]["status"] for response in responses] == ["queued"] * 4


async def test_same_id_with_different_content_is_a_conflict(post_batch):
    await post_batch(MOBILES[0], id=BATCH_ID)

    response = await post_batch(MOBILES[1], id=BATCH_ID)

    assert (response.status_code, response.json()["code"]) == (409, "batch_id_reused")


async def test_concurrent_overlapping_batches_text_each_number_once(post_batch, list_texted_phones):
    await asyncio.gather(
        post_batch(*MOBILES[:2]), post_batch(*MOBILES[1:]), post_batch(*reversed(MOBILES))
    )

    assert await list_texted_phones() == MOBILES


async def test_one_number_in_several_formats_gets_one_text(send_batch, list_texted_phones):
    await send_batch("098765 43210", "+919876543210", "98765-43210")

    assert await list_texted_phones() == ["+919876543210"]
