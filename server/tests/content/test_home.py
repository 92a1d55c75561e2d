from datetime import date, timedelta

from dahara.core.clock import get_now
from tests.factories.ads import build_ad
from tests.factories.businesses import build_business
from tests.factories.content import build_article, build_event
from tests.factories.horses import build_care_record, build_horse
from tests.factories.routes import build_route
from tests.factories.users import build_block, build_user

DAY = timedelta(days=1)


async def count_results(client, text):
    results = (await client.get("/search", params={"q": text})).json()
    return {domain: len(page["items"]) for domain, page in results.items()}


async def test_home_has_the_next_3_events(rider, save):
    await save(
        *(build_event(title=str(n), starts_at=get_now() + n * DAY) for n in (4, 2, -1, 1, 3))
    )
    events = (await rider.get("/home")).json()["events"]
    assert [event["title"] for event in events] == ["1", "2", "3"]


async def test_home_has_the_latest_3_published_articles(rider, save):
    await save(
        build_article(title="draft", published_at=None),
        build_article(title="old lead", published_at=get_now() - 9 * DAY, is_lead=True),
        *(build_article(title=str(n), published_at=get_now() - n * DAY) for n in (2, 1, 3)),
    )
    articles = (await rider.get("/home")).json()["articles"]
    assert [article["title"] for article in articles] == ["1", "2", "3"]


async def test_home_has_only_the_callers_due_care(rider, stranger, save):
    for client, name in ((rider, "קרמל"), (stranger, "לונה")):
        horse = await save(build_horse(client.user, name=name))
        await save(build_care_record(horse, next_due=date(2027, 3, 1)))
    due_care = (await rider.get("/home")).json()["dueCare"]
    assert [item["horseName"] for item in due_care] == ["קרמל"]


async def test_search_covers_routes_riders_services_and_ads(rider, save):
    user = await save(build_user(display_name="כרמל לוי"))
    await save(
        build_route(user, title="נוף הכַּרְמֶל"),
        build_route(user, title="נחל הבשור"),
        build_business(name="פנסיון הכרמל"),
        build_ad(user, title="אוכף, איסוף מהכרמל"),
    )
    assert await count_results(rider, "כרמל") == {
        "routes": 1,
        "riders": 1,
        "businesses": 1,
        "ads": 1,
    }


async def test_search_omits_what_the_caller_may_not_see(rider, stranger, save):
    blocked = await save(build_user(display_name="כרמל לוי"))
    await save(
        build_block(rider.user, blocked),
        build_route(stranger.user, title="כרמל", visibility="private"),
        build_business(name="כרמל", hidden_at=get_now()),
        build_ad(stranger.user, title="כרמל", status="sold"),
    )
    assert await count_results(rider, "כרמל") == {
        "routes": 0,
        "riders": 0,
        "businesses": 0,
        "ads": 0,
    }


async def test_blank_search_is_refused(rider):
    assert (await rider.get("/search", params={"q": " "})).status_code == 422
