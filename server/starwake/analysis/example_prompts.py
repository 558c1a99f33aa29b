"""Example prompts: what a README tells its reader to ask of an agent."""

import re

from starwake.analysis.capabilities import get_sentences
from starwake.analysis.items import format_items
from starwake.analysis.patterns import compile_phrases
from starwake.analysis.readme import Section
from starwake.analysis.text import clean_text
from starwake.analysis.wording import ACTION_VERB

MAX_PROMPT_COUNT = 20
MAX_SEARCHED_TEXT_COUNT = 40

PROMPT_CAPTION = compile_phrases(
    "ask, try, tell, say, prompts?, examples?", "例如, 比如, 示例, 告诉, 试试"
)
QUOTED_REQUEST = re.compile(r'["“「]([^"“”「」]+)["”」]$')
# A line of a code block that holds one sentence and no code.
WRITTEN_REQUEST = re.compile(r"(?:> )?\"?([A-Z][a-z]+(?: [\w'’,.?-]+){4,30})\"?$")
REQUEST_OPENING = re.compile(r"(?:Make|Design|Tell me|I (?:want|need)) |帮我|把|请(?!注意)")
OPERATING_REQUEST = re.compile(r"(?:Run|Use|Read|Fetch) ")
WRAPPED_LINE_BREAK = re.compile(r"\n(?=[a-z])")


def is_request(text: str) -> bool:
    is_imperative = ACTION_VERB.match(text) or REQUEST_OPENING.match(text)
    return bool(is_imperative) and not OPERATING_REQUEST.match(text)


def find_quoted_requests(section: Section) -> list[str]:
    cells = [cell for listing in section.listings for row in listing.rows for cell in row]
    passages = (section.paragraphs + cells)[:MAX_SEARCHED_TEXT_COUNT]
    return [match[1] for passage in passages if (match := QUOTED_REQUEST.match(passage.text))]


def find_written_requests(section: Section) -> list[str]:
    lines = [
        line.strip()
        for code in section.code_blocks
        for line in WRAPPED_LINE_BREAK.sub(" ", code).splitlines()
    ][:MAX_SEARCHED_TEXT_COUNT]
    return [match[1] for line in lines if (match := WRITTEN_REQUEST.match(line))]


def describe_prompts(section: Section) -> list[str]:
    """Return the example prompts that are quoted or typed in a code block."""
    requests = find_quoted_requests(section)
    if PROMPT_CAPTION.search(" ".join([section.title, *get_sentences(section)])):
        requests += find_written_requests(section)
    return list(filter(is_request, format_items(map(clean_text, requests[:MAX_PROMPT_COUNT]))))
