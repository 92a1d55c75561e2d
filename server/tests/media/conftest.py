from io import BytesIO

import pytest
from PIL import Image


@pytest.fixture
def upload(rider):
    """Upload under a name and a type that say nothing, since only the content counts."""
    return lambda content: rider.post("/media", files={"file": ("file", content, "text/plain")})


@pytest.fixture
def upload_and_download(upload, anonymous):
    async def get_stored_content(content, field="url"):
        response = (await upload(content)).raise_for_status()
        return (await anonymous.get(response.json()[field])).content

    return get_stored_content


@pytest.fixture
def upload_and_open(upload_and_download):
    async def open_stored_image(content, field="url"):
        return Image.open(BytesIO(await upload_and_download(content, field)))

    return open_stored_image
