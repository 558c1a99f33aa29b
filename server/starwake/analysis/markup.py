"""Renders a README of any supported format to an HTML tree."""

import re
from itertools import islice
from pathlib import PurePosixPath

import docutils.core
import lxml.etree
import lxml.html
from markdown_it import MarkdownIt
from markdown_it.rules_core import StateCore

MAX_MARKDOWN_LENGTH = 100_000
# Parsing time follows the amount of markup, not the length, so that has limits too.
MAX_LINE_COUNT = 2000
MAX_DELIMITER_COUNT = 8000
MAX_BLOCK_TOKEN_COUNT = 8000
MAX_TABLE_COLUMN_COUNT = 16  # The parser pads every row to the width of its header.
# docutils takes several times longer, and is quadratic in delimiters and in the length of a word.
MAX_RESTRUCTUREDTEXT_LENGTH = 20_000
MAX_RESTRUCTUREDTEXT_DELIMITER_COUNT = 1000

OVERLONG_WORD = re.compile(r"(?<!\S)\S{400,}")
DELIMITER = re.compile(r"[\n\[<&*`|\\]|\b_|_\b|~~|(?<!\S)(?:[-+>]|\d\.) ")
RESTRUCTUREDTEXT_SETTINGS = {
    "_disable_config": True,
    "file_insertion_enabled": False,  # `include` and `:file:` would read the server's files.
    "doctitle_xform": False,
    "embed_stylesheet": False,
    "syntax_highlight": "none",
    "report_level": 5,
    "halt_level": 5,
}


def truncate_tokens(state: StateCore) -> None:
    del state.tokens[MAX_BLOCK_TOKEN_COUNT:]


MARKDOWN_PARSER = MarkdownIt("commonmark", {"maxNesting": 10}).enable(["table", "strikethrough"])
MARKDOWN_PARSER.core.ruler.after("block", "truncate_tokens", truncate_tokens)


def truncate_at_line(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    head = text[:max_length]
    return head.rpartition("\n")[0] or head


def truncate_markup(text: str, max_length: int, max_delimiter_count: int) -> str:
    """Return the start of `text` that is within the limits, without over-wide table rows."""
    lines = truncate_at_line(text, max_length).splitlines()[:MAX_LINE_COUNT]
    text = "\n".join(line for line in lines if line.count("|") <= MAX_TABLE_COLUMN_COUNT + 1)
    excess_delimiter = next(islice(DELIMITER.finditer(text), max_delimiter_count, None), None)
    return truncate_at_line(text, excess_delimiter.start()) if excess_delimiter else text


def render_restructuredtext(text: str) -> str:
    text = truncate_markup(text, MAX_RESTRUCTUREDTEXT_LENGTH, MAX_RESTRUCTUREDTEXT_DELIMITER_COUNT)
    text = OVERLONG_WORD.sub("", text)
    try:
        parts = docutils.core.publish_parts(
            text,
            writer="html5",
            settings_overrides={**RESTRUCTUREDTEXT_SETTINGS, "traceback": True},
        )
    except Exception:  # docutils raises arbitrary types on malformed or deeply nested input.
        return ""
    return str(parts["body"])


def render_readme(filename: str | None, text: str) -> lxml.html.HtmlElement | None:
    """Return the README's HTML tree, or None if it has no content. Plain text reads as Markdown."""
    text = truncate_markup(text.lstrip("\ufeff"), MAX_MARKDOWN_LENGTH, MAX_DELIMITER_COUNT)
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
