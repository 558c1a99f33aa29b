"""Renders a README of any supported format to an HTML tree."""

from pathlib import PurePosixPath

import docutils.core
import lxml.etree
import lxml.html
from markdown_it import MarkdownIt

MAX_MARKDOWN_LENGTH = 100_000
MAX_RESTRUCTUREDTEXT_LENGTH = 30_000  # docutils takes several times longer per character.

MARKDOWN_PARSER = MarkdownIt("commonmark").enable(["table", "strikethrough"])
RESTRUCTUREDTEXT_SETTINGS = {
    "_disable_config": True,
    "file_insertion_enabled": False,  # `include` and `:file:` would read the server's files.
    "doctitle_xform": False,
    "embed_stylesheet": False,
    "syntax_highlight": "none",
    "report_level": 5,
    "halt_level": 5,
}


def truncate_at_line(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    head = text[:max_length]
    return head.rpartition("\n")[0] or head


def render_restructuredtext(text: str) -> str:
    try:
        parts = docutils.core.publish_parts(
            truncate_at_line(text, MAX_RESTRUCTUREDTEXT_LENGTH),
            writer="html5",
            settings_overrides={**RESTRUCTUREDTEXT_SETTINGS, "traceback": True},
        )
    except Exception:  # docutils raises arbitrary types on malformed or deeply nested input.
        return ""
    return str(parts["body"])


def render_readme(filename: str | None, text: str) -> lxml.html.HtmlElement | None:
    """Return the README's HTML tree, or None if it has no content. Plain text reads as Markdown."""
    text = truncate_at_line(text.lstrip("\ufeff"), MAX_MARKDOWN_LENGTH)
    text = text.encode(errors="replace").decode()  # Lone surrogates cannot be encoded later.
    suffix = PurePosixPath(filename or "").suffix.lower()
    if suffix in {".rst", ".rest"}:
        markup = render_restructuredtext(text)
    elif suffix in {".html", ".htm"}:
        markup = text
    else:
        markup = MARKDOWN_PARSER.render(text)
    parser = lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    return lxml.etree.fromstring(f"<body>{markup}".encode(), parser)
