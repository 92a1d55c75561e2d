"""Turns an editor's blocks into the only HTML that readers receive."""

import math

import nh3
from markdown_it import MarkdownIt

from dahara.articles.schemas import ArticleBlock, ArticleBlockKind, ArticleContent, RenderedArticle

_WORDS_PER_MINUTE = 180

# The "zero" preset has no HTML rule, so typed markup is escaped as text.
_MARKDOWN = MarkdownIt("zero", {"breaks": True}).enable(["emphasis", "link", "newline", "escape"])

_TEXT_TAGS = {
    ArticleBlockKind.PARAGRAPH: "p",
    ArticleBlockKind.HEADING: "h2",
    ArticleBlockKind.QUOTE: "blockquote",
}
_CLEANER = nh3.Cleaner(
    tags={
        *_TEXT_TAGS.values(),
        "ul",
        "li",
        "figure",
        "figcaption",
        "img",
        "a",
        "strong",
        "em",
        "br",
    },
    attributes={"a": {"href"}, "img": {"src", "alt"}},
    url_schemes={"http", "https", "mailto", "tel"},
)


def _render_element(tag: str, text: str) -> str:
    return f"<{tag}>{_MARKDOWN.renderInline(text)}</{tag}>" if text else ""


def _render_block(block: ArticleBlock) -> str:
    if block.kind == ArticleBlockKind.IMAGE:
        caption = _render_element("figcaption", block.text)
        return f'<figure><img src="{block.image_url}" alt="">{caption}</figure>'
    if block.kind == ArticleBlockKind.LIST:
        items = "".join(_render_element("li", line.strip()) for line in block.text.splitlines())
        return f"<ul>{items}</ul>" if items else ""
    return _render_element(_TEXT_TAGS[block.kind], block.text)


def render_article(content: ArticleContent) -> RenderedArticle:
    word_count = sum(len(block.text.split()) for block in content.blocks)
    return RenderedArticle(
        body_html=_CLEANER.clean("".join(map(_render_block, content.blocks))),
        video_id=content.extract_video_id(),
        reading_minutes=max(1, math.ceil(word_count / _WORDS_PER_MINUTE)),
    )
