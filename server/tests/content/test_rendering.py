import pytest

from tests.factories.content import build_article_body, build_block


@pytest.fixture
def publish(editor, rider):
    """Publish an article and return it as a rider receives it."""

    async def publish_article(**fields):
        body = build_article_body(**fields)
        (await editor.post("/editor/articles", json=body)).raise_for_status()
        return (await rider.get(f"/articles/{body['id']}")).json()

    return publish_article


@pytest.mark.parametrize(
    ("kind", "text", "expected_html"),
    [
        ("paragraph", "א **ב**\nג", "<p>א <strong>ב</strong><br>\nג</p>"),
        ("paragraph", "ו**מים**", "<p>ו<strong>מים</strong></p>"),
        (
            "paragraph",
            "[אתר](https://example.com)",
            '<p><a href="https://example.com" rel="noopener noreferrer">אתר</a></p>',
        ),
        ("heading", "א", "<h2>א</h2>"),
        ("quote", "א", "<blockquote>א</blockquote>"),
        ("list", "א\n\n ב", "<ul><li>א</li><li>ב</li></ul>"),
    ],
)
async def test_block_is_rendered(publish, kind, text, expected_html):
    assert (await publish(blocks=[build_block(text, kind)]))["bodyHtml"] == expected_html


@pytest.mark.parametrize(
    ("text", "expected_html"),
    [
        ("<script>alert(1)</script>", "<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>"),
        ("<img src=x onerror=alert(1)>", "<p>&lt;img src=x onerror=alert(1)&gt;</p>"),
        ("[a](javascript:alert(1))", "<p>[a](javascript:alert(1))</p>"),
        ("[a](JaVa&#115;cript:alert(1))", "<p>[a](JaVa&amp;#115;cript:alert(1))</p>"),
        ("[a](intent://scan)", '<p><a rel="noopener noreferrer">a</a></p>'),
    ],
)
async def test_script_in_an_article_stays_inert(publish, text, expected_html):
    assert (await publish(blocks=[build_block(text)]))["bodyHtml"] == expected_html


async def test_submitted_html_is_ignored(publish):
    assert (await publish(bodyHtml="<script>alert(1)</script>"))["bodyHtml"] == "<p>בוץ</p>"


async def test_markup_in_an_image_url_is_refused(editor):
    body = build_article_body(blocks=[build_block("", "image", '/media/a.jpg" onerror="alert(1)')])
    assert (await editor.post("/editor/articles", json=body)).status_code == 422


async def test_preview_renders_an_image_with_its_caption(editor):
    content = {"blocks": [build_block("א", "image", "/media/a.jpg")]}
    preview = (await editor.post("/editor/articles/preview", json=content)).json()
    assert preview["bodyHtml"] == (
        '<figure><img src="/media/a.jpg" alt=""><figcaption>א</figcaption></figure>'
    )


@pytest.mark.parametrize(
    "link",
    [
        "https://www.youtube.com/watch?v=a1B2c3D4_-5&t=20s",
        "https://m.youtube.com/watch?feature=share&v=a1B2c3D4_-5",
        " https://youtu.be/a1B2c3D4_-5?si=xyz\n",
        "youtube.com/shorts/a1B2c3D4_-5",
        'a1B2c3D4_-5?"><script>alert(1)</script>',
    ],
)
async def test_video_link_is_reduced_to_its_id(publish, link):
    assert (await publish(videoLink=link))["videoId"] == "a1B2c3D4_-5"


@pytest.mark.parametrize(
    "link",
    ['"><script>x', 'a1B2c3D4_-5" onload="x', "javascript:", "https://example.com/a1B2c3D4_-5"],
)
async def test_markup_or_another_site_in_a_video_link_is_refused(editor, link):
    response = await editor.post("/editor/articles", json=build_article_body(videoLink=link))
    assert response.status_code == 422
