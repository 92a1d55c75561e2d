import pytest


@pytest.mark.parametrize("font_name", ["Heebo-Medium", "Heebo-ExtraBold", "Heebo-Black"])
async def test_font_is_served_without_a_token(anonymous, font_name):
    response = await anonymous.get(f"/fonts/{font_name}.ttf")

    assert (response.status_code, response.content[:4]) == (200, b"\x00\x01\x00\x00")
