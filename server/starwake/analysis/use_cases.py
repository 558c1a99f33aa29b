"""Use cases: those that a README names, or else its audience and its examples."""

import re
from collections.abc import Iterator

from starwake.analysis import headings
from starwake.analysis.capabilities import get_sentences
from starwake.analysis.headings import Outline
from starwake.analysis.items import collect_items, describe_listing, describe_section, format_items
from starwake.analysis.patterns import compile_phrases
from starwake.analysis.project_name import ProjectName
from starwake.analysis.readme import Listing, Section
from starwake.analysis.text import clean_text, count_words
from starwake.analysis.wording import is_task

MAX_USE_CASE_COUNT = 5
MIN_USE_CASE_COUNT = 2
MIN_USE_CASE_WORDS = 3
MAX_EXAMPLE_COUNT = 20

AUDIENCE = "(?:people|teams|developers|users|researchers|anyone|those)"
# A use case can be cut out of its sentence at one of these.
PURPOSE_CLAUSE = compile_phrases(
    rf"""(?:ideal|perfect|great|useful|handy|suitable|well[ -]suited) (?:for|when|if),
    (?:designed|built|made|meant|intended) for (?:(?:[\w-]+ ){{0,2}}{AUDIENCE}|\w{{3,}}ing),
    helps (?:you|{AUDIENCE}), aimed at, can be used (?:to|for), use (?:it|this) (?:to|for|when)""",
)
PURPOSE_SENTENCE = compile_phrases(
    rf"""you can use \w+ (?:to|for), use cases include, ^whether you(?:'re|’re| are),
    is for (?:you|{AUDIENCE})""",
    "(?<![更不])适合, 适用于, 可用于",
)
GOAL_COLUMN = compile_phrases(
    """what you(?:'re| are)? (?:do|doing|want|need to), (?:i|you) (?:want|need) to, if you, goal,
    you (?:wonder|ask), ^scenario$""",
    "场景, 你想",
)
PROMPT_CAPTION = compile_phrases(
    "ask, try, tell, prompts?, examples?", "例如, 比如, 示例, 告诉, 试试"
)
NEGATION = compile_phrases(r"not, \w+n['’]t", "不适")
CODE_COMMENT = re.compile(r"^(?:#|//) (.+)$", re.M)


def get_affirmations(section: Section) -> list[str]:
    return [
        sentence
        for sentence in get_sentences(section)
        if not sentence.endswith((":", "：", "?", "？")) and not NEGATION.search(sentence)
    ]


def find_purpose(sentence: str, name: ProjectName) -> str:
    """Reduce "A server, perfect for small teams" to "perfect for small teams"."""
    if PURPOSE_SENTENCE.search(sentence):
        return name.remove_prefix(sentence)
    clause = PURPOSE_CLAUSE.search(sentence)
    return sentence[clause.start() :] if clause else ""


def describe_goals(section: Section, listing: Listing) -> list[str]:
    """Return the goals in a list of use cases, an "I want to…" table or a list of prompts."""
    if headings.USE_CASES.search(listing.caption) or headings.AUDIENCE.search(listing.caption):
        return describe_listing(listing)
    if listing.header and GOAL_COLUMN.search(listing.header[0]):
        return [row[0].text for row in listing.rows[:MAX_EXAMPLE_COUNT] if row]
    if listing.is_quotations and PROMPT_CAPTION.search(f"{section.title} {listing.caption}"):
        return describe_listing(listing)
    return []


def describe_goal_listings(section: Section) -> list[str]:
    return format_items(
        goal for listing in section.listings for goal in describe_goals(section, listing)
    )


def describe_examples(section: Section) -> list[str]:
    """Return the examples whose caption names a task, such as "Convert a batch of images"."""
    captions = [subsection.title for subsection in section.subsections]
    # Under a plain "Usage" heading, lists and paragraphs are reference text.
    if section.title.casefold() != "usage":
        captions += [text for listing in section.listings for text in describe_listing(listing)]
        if len(section.code_blocks) > 1:
            captions += [paragraph.text for paragraph in section.paragraphs[:MAX_EXAMPLE_COUNT]]
    captions += [comment for code in section.code_blocks for comment in CODE_COMMENT.findall(code)]
    return list(filter(is_task, format_items(map(clean_text, captions[:MAX_EXAMPLE_COUNT]))))


def iterate_use_case_groups(outline: Outline, name: ProjectName) -> Iterator[list[str]]:
    """Yield candidate lists of use cases, from the most reliable source to the least."""
    for heading in (headings.USE_CASES, headings.AUDIENCE):
        for section in outline.find_sections(heading):
            if outline.is_top_level(section) or count_words(section.title) <= 2:
                yield (
                    describe_goal_listings(section)
                    or describe_section(section)
                    or format_items(get_affirmations(section)[:1])
                )
    for section in outline.sections:
        if not outline.is_within(section, headings.INSTALLATION):
            yield describe_goal_listings(section)
    for section in outline.find_sections(headings.EXAMPLES):
        yield describe_examples(section)
    for section in outline.opening_sections + outline.find_sections(headings.MOTIVATION):
        yield format_items(find_purpose(sentence, name) for sentence in get_affirmations(section))


def extract_use_cases(outline: Outline, name: ProjectName, features: list[str]) -> list[str]:
    groups = (
        [item for item in group if item not in features and count_words(item) >= MIN_USE_CASE_WORDS]
        for group in iterate_use_case_groups(outline, name)
    )
    return collect_items(groups, MIN_USE_CASE_COUNT, MAX_USE_CASE_COUNT)
