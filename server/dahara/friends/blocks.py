from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.statements import VIEWER_ID
from dahara.friends.friendships import delete_friendship, lock_friendship
from dahara.friends.models import Block
from dahara.users.columns import AUTHOR_COLUMNS
from dahara.users.models import User
from dahara.users.schemas import UserSummary

_BLOCKED_USERS = PagedStatement(
    select(User.id, *AUTHOR_COLUMNS)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == VIEWER_ID),
    sort_keys=[Block.created_at, Block.id],
)


async def list_blocked_users(
    session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> Page[UserSummary]:
    rows, next_cursor = await _BLOCKED_USERS.fetch_page(session, query=query, viewer_id=user_id)
    return Page[UserSummary].model_validate({"items": rows, "next_cursor": next_cursor})


async def block_rider(session: AsyncSession, *, user_id: UUID, rider_id: UUID) -> None:
    friendship = await lock_friendship(session, user_id=user_id, rider_id=rider_id)
    if not await session.scalar(select(User.id).where(User.id == rider_id)):
        raise NotFoundError("Rider", rider_id)
    if friendship:
        await delete_friendship(session, friendship)
    await session.execute(
        insert(Block).values(blocker_id=user_id, blocked_id=rider_id).on_conflict_do_nothing()
    )


async def unblock_rider(session: AsyncSession, *, user_id: UUID, rider_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == user_id, Block.blocked_id == rider_id)
    )
