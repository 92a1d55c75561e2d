import pytest

from tests.factories.ads import build_ad
from tests.factories.chat import get_messages_path, open_direct_conversation, post_message


@pytest.fixture
async def direct_id(rider, stranger):
    return await open_direct_conversation(rider, stranger.user)


async def test_message_to_a_seller_carries_the_ad(save, rider, stranger, direct_id):
    ad = await save(build_ad(stranger.user))

    await post_message(rider, direct_id, adId=str(ad.id))

    [message] = (await stranger.get(get_messages_path(direct_id))).json()["items"]
    assert message["adId"] == str(ad.id)


async def test_ad_of_a_third_user_is_refused(save, rider, member, direct_id):
    ad = await save(build_ad(member.user))

    response = await post_message(rider, direct_id, adId=str(ad.id))

    assert response.json()["code"] == "message_ad_not_found"


async def test_group_message_takes_no_ad(save, rider, conversation_id):
    ad = await save(build_ad(rider.user))

    assert (await post_message(rider, conversation_id, adId=str(ad.id))).status_code == 422


async def test_message_outlives_its_ad(save, rider, stranger, direct_id):
    ad = await save(build_ad(stranger.user))
    await post_message(rider, direct_id, adId=str(ad.id))

    await stranger.delete(f"/ads/{ad.id}")

    [message] = (await rider.get(get_messages_path(direct_id))).json()["items"]
    assert (message["text"], message["adId"]) == ("שלום", None)
