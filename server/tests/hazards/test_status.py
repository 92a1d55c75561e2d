from datetime import timedelta

import pytest

from dahara.authorities.service import get_authority
from dahara.core.clock import get_now
from dahara.core.errors import ConflictError
from dahara.hazards import transitions
from dahara.hazards.schemas import HazardActor
from tests.factories.hazards import build_report


@pytest.fixture
async def report(rider, save):
    return await save(build_report(rider.user, observed_at=get_now() - timedelta(days=1)))


@pytest.fixture
def apply_transition(context, report):
    async def apply_to_report(transition, **arguments):
        async with context.open_transaction() as session:
            locked_report = await transitions.lock_report(session, report_id=report.id)
            transition(session, report=locked_report, **arguments)

    return apply_to_report


@pytest.fixture
def get_detail(rider, report):
    async def get_reporters_detail():
        return (await rider.get(f"/hazard-reports/{report.id}")).json()

    return get_reporters_detail


@pytest.fixture
def send_answer(report):
    def put_answer(client, answer, *, age_hours=0):
        answered_at = get_now() - timedelta(hours=age_hours)
        body = {"answer": answer, "answeredAt": answered_at.isoformat()}
        return client.put(f"/hazard-reports/{report.id}/answer", json=body)

    return put_answer


async def test_still_there_is_counted_once_per_rider(stranger, send_answer, get_detail):
    await send_answer(stranger, "still_there")
    await send_answer(stranger, "still_there")

    assert (await get_detail())["confirmationCount"] == 1


async def test_one_riders_repeated_cleared_keeps_report_open(stranger, send_answer, get_detail):
    await send_answer(stranger, "cleared")
    await send_answer(stranger, "cleared")

    assert (await get_detail())["status"] == "submitted"


async def test_two_riders_cleared_resolves_report(sign_in, send_answer, get_detail):
    await send_answer(await sign_in(), "cleared")
    await send_answer(await sign_in(), "cleared")

    [change] = (await get_detail())["history"]
    assert (change["status"], change["actor"]) == ("resolved", "riders")


async def test_reporters_cleared_resolves_report(rider, send_answer, get_detail):
    await send_answer(rider, "cleared")

    assert (await get_detail())["status"] == "resolved"


async def test_cleared_given_before_last_sighting_is_not_counted(sign_in, send_answer, get_detail):
    await send_answer(await sign_in(), "still_there", age_hours=2)
    await send_answer(await sign_in(), "cleared", age_hours=1)
    await send_answer(await sign_in(), "cleared", age_hours=3)

    detail = await get_detail()
    assert (detail["status"], detail["clearedCount"]) == ("submitted", 1)


async def test_late_answer_to_resolved_report_is_ignored(rider, stranger, send_answer, get_detail):
    await send_answer(rider, "cleared")

    response = await send_answer(stranger, "still_there")

    assert (response.status_code, (await get_detail())["status"]) == (204, "resolved")


async def test_new_authority_submits_forwarded_report_again(context, apply_transition, get_detail):
    async with context.open_read_session() as session:
        parks = await get_authority(session, code="parks")
    await apply_transition(transitions.mark_forwarded, actor=HazardActor.EDITOR)

    await apply_transition(transitions.assign_authority, authority=parks)

    history = (await get_detail())["history"]
    assert [(change["status"], change["authorityNameHe"]) for change in history] == [
        ("forwarded", "חוף הכרמל"),
        ("submitted", "רשות הטבע והגנים"),
    ]


async def test_repeated_rejection_is_recorded_once(apply_transition, get_detail):
    await apply_transition(transitions.reject_report, note="דיווח כפול")
    await apply_transition(transitions.reject_report, note="דיווח כפול")

    assert [change["note"] for change in (await get_detail())["history"]] == ["דיווח כפול"]


async def test_rejected_report_cannot_be_resolved(apply_transition):
    await apply_transition(transitions.reject_report)

    with pytest.raises(ConflictError, match="already rejected"):
        await apply_transition(transitions.resolve_report, actor=HazardActor.EDITOR)
