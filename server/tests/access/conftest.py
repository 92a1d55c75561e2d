import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import update

from dahara.users.models import User
from tests.access.scene import OWNER_FIELDS, save_scene


@pytest.fixture
async def owner(sign_in):
    return await sign_in(**OWNER_FIELDS)


@pytest.fixture
async def blocked(sign_in):
    return await sign_in()


@pytest.fixture
async def scene(context, save, owner, blocked):
    return await save_scene(context, save, owner=owner.user, blocked=blocked.user)


@pytest.fixture
async def owning_editor(app, context, owner, scene):
    """The owner as an editor, so that no request stops at a 403 or a 404. A crash is a 500."""
    async with context.open_transaction() as session:
        await session.execute(update(User).filter_by(id=owner.user.id).values(is_editor=True))
    transport = ASGITransport(app, raise_app_exceptions=False)
    return AsyncClient(transport=transport, base_url=owner.base_url, headers=owner.headers)
