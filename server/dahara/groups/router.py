from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.core.pagination import Page
from dahara.groups import membership, queries, service
from dahara.groups.schemas import (
    GroupCreate,
    GroupDetail,
    GroupListQuery,
    GroupMemberItem,
    GroupMemberListQuery,
    GroupMemberUpdate,
    GroupSummary,
    GroupUpdate,
)

router = APIRouter(tags=["groups"])


@router.get("/groups")
async def list_groups(
    session: Session, caller: CurrentCaller, query: Annotated[GroupListQuery, Query()]
) -> Page[GroupSummary]:
    return await queries.list_groups(session, viewer_id=caller.id, query=query)


@router.get("/groups/{group_id}")
async def get_group(session: Session, caller: CurrentCaller, group_id: UUID) -> GroupDetail:
    return await queries.get_group_detail(session, group_id=group_id, viewer_id=caller.id)


@router.post("/groups", status_code=201)
async def create_group(session: Session, caller: CurrentCaller, body: GroupCreate) -> GroupDetail:
    await service.create_group(session, user_id=caller.id, body=body)
    return await queries.get_group_detail(session, group_id=body.id, viewer_id=caller.id)


@router.patch("/groups/{group_id}")
async def update_group(
    session: Session, caller: CurrentCaller, group_id: UUID, update: GroupUpdate
) -> GroupDetail:
    await service.update_group(session, group_id=group_id, admin_id=caller.id, update=update)
    return await queries.get_group_detail(session, group_id=group_id, viewer_id=caller.id)


@router.delete("/groups/{group_id}", status_code=204)
async def delete_group(session: Session, caller: CurrentCaller, group_id: UUID) -> None:
    await service.delete_group(session, group_id=group_id, admin_id=caller.id)


@router.post("/groups/{group_id}/join")
async def join_group(session: Session, caller: CurrentCaller, group_id: UUID) -> GroupDetail:
    await membership.join_group(session, group_id=group_id, user_id=caller.id)
    return await queries.get_group_detail(session, group_id=group_id, viewer_id=caller.id)


@router.post("/groups/{group_id}/leave", status_code=204)
async def leave_group(session: Session, caller: CurrentCaller, group_id: UUID) -> None:
    await membership.leave_group(session, group_id=group_id, user_id=caller.id)


@router.get("/groups/{group_id}/members")
async def list_group_members(
    session: Session,
    caller: CurrentCaller,
    group_id: UUID,
    query: Annotated[GroupMemberListQuery, Query()],
) -> Page[GroupMemberItem]:
    return await queries.list_members(session, group_id=group_id, viewer_id=caller.id, query=query)


@router.post("/groups/{group_id}/members/{user_id}/approve", status_code=204)
async def approve_join_request(
    session: Session, caller: CurrentCaller, group_id: UUID, user_id: UUID
) -> None:
    await membership.approve_request(
        session, group_id=group_id, admin_id=caller.id, user_id=user_id
    )


@router.post("/groups/{group_id}/members/{user_id}/reject", status_code=204)
async def reject_join_request(
    session: Session, caller: CurrentCaller, group_id: UUID, user_id: UUID
) -> None:
    await membership.reject_request(session, group_id=group_id, admin_id=caller.id, user_id=user_id)


@router.patch("/groups/{group_id}/members/{user_id}", status_code=204)
async def update_group_member(
    session: Session,
    caller: CurrentCaller,
    group_id: UUID,
    user_id: UUID,
    update: GroupMemberUpdate,
) -> None:
    await membership.set_admin_role(
        session, group_id=group_id, admin_id=caller.id, user_id=user_id, is_admin=update.is_admin
    )


@router.delete("/groups/{group_id}/members/{user_id}", status_code=204)
async def remove_group_member(
    session: Session, caller: CurrentCaller, group_id: UUID, user_id: UUID
) -> None:
    await membership.remove_member(session, group_id=group_id, admin_id=caller.id, user_id=user_id)
