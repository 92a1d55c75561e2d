"""Invented items that riders flagged, so that each editor queue and the log have entries."""

from datetime import timedelta
from uuid import UUID, uuid4

import time_machine

from dahara.ads.models import Ad, AdBoard
from dahara.businesses.models import Business, BusinessType
from dahara.core.clock import get_now
from dahara.core.enums import Region
from dahara.editor.accounts import set_suspension
from dahara.editor.cases import set_visibility
from dahara.moderation.flags import flag_content
from dahara.moderation.models import FlagReason, FlagTargetType
from dahara.moderation.schemas import ContentFlagCreate
from dahara.users.models import RiderLevel, User
from dev.demo.context import Demo


async def _flag_item(
    demo: Demo, target_type: FlagTargetType, target_id: UUID, reasons_by_key: dict[str, FlagReason]
) -> None:
    for key, reason in reasons_by_key.items():
        body = ContentFlagCreate(target_type=target_type, target_id=target_id, reason=reason)
        await flag_content(demo.session, user_id=demo.users[key].id, body=body)


async def _create_account(demo: Demo, *, email: str, display_name: str) -> User:
    user = User(
        email=email,
        display_name=display_name,
        region=Region.CENTER,
        level=RiderLevel.BEGINNER,
        roles=["enthusiast"],
        terms_accepted_at=get_now(),
    )
    demo.session.add(user)
    await demo.session.flush()
    return user


async def _seed_suspended_spammer(demo: Demo) -> None:
    editor_id = demo.users["editor"].id
    spammer = await _create_account(demo, email="spam@example.com", display_name="הלוואות ברגע")
    await _flag_item(demo, FlagTargetType.PROFILE, spammer.id, {"dana": FlagReason.SPAM})
    await set_visibility(
        demo.session,
        target_type=FlagTargetType.PROFILE,
        target_id=spammer.id,
        hidden_reason=FlagReason.SPAM,
        editor_id=editor_id,
    )
    await set_suspension(demo.session, user_id=spammer.id, editor_id=editor_id, is_suspended=True)


async def _seed_hidden_ad(demo: Demo) -> None:
    seller = await _create_account(demo, email="seller@example.com", display_name="רוני מציאות")
    ad_id = uuid4()
    photo_urls = await demo.attach_photos(
        ["sport-dressage-canter"], item_id=ad_id, uploader=seller, draws=True
    )
    demo.session.add(
        Ad(
            id=ad_id,
            user_id=seller.id,
            board=AdBoard.HORSES,
            category="other",
            title="סוס דרסז׳ אלוף, חייב להימכר היום",
            description="הסוס בחו״ל ואי אפשר לראות אותו. מעבירים מקדמה, והוא מגיע תוך שבוע.",
            price_ils=4000,
            region=Region.CENTER,
            photo_urls=photo_urls,
        )
    )
    reasons = {"tamar": FlagReason.FRAUD, "samir": FlagReason.FRAUD, "omer": FlagReason.INACCURATE}
    await _flag_item(demo, FlagTargetType.AD, ad_id, reasons)


async def _seed_flagged_business(demo: Demo) -> None:
    business = Business(
        id=uuid4(),
        name="טיולי סוסים בחולות",
        type=BusinessType.OTHER,
        phone="+12025550199",
        lat=31.92,
        lng=34.72,
        service_area="מישור החוף",
        description="טיולי שקיעה לקבוצות, בלי צורך בניסיון.",
    )
    demo.session.add(business)
    await _flag_item(demo, FlagTargetType.BUSINESS, business.id, {"lior": FlagReason.INACCURATE})


async def seed_moderation(demo: Demo) -> None:
    with time_machine.travel(get_now() - timedelta(hours=30)) as clock:
        await _seed_suspended_spammer(demo)
        clock.shift(timedelta(hours=21))
        await _seed_hidden_ad(demo)
        clock.shift(timedelta(hours=7))
        await _seed_flagged_business(demo)
        await demo.session.flush()
