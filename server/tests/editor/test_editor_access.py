import re
from uuid import uuid4


def list_editor_operations(app):
    """Return every operation under /editor, with a UUID in each path parameter."""
    return [
        (method, re.sub(r"\{\w+\}", str(uuid4()), path))
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/editor")
        for method in operations
    ]


async def test_every_editor_operation_refuses_a_non_editor(app, rider):
    operations = list_editor_operations(app)

    responses = [await rider.request(method, path, json={}) for method, path in operations]

    assert len(operations) >= 30
    assert {(r.status_code, r.json()["code"]) for r in responses} == {(403, "editor_required")}


async def test_every_editor_operation_requires_a_token(app, anonymous):
    responses = [await anonymous.request(*operation) for operation in list_editor_operations(app)]

    assert {response.status_code for response in responses} == {401}


async def test_user_cannot_grant_the_role_through_the_profile(rider):
    response = await rider.patch("/me", json={"isEditor": True})

    assert response.json()["isEditor"] is False
