"""Use cases: those a README names, or else its audience and its examples."""

import re
from collections.abc import Iterator

from starwake.analysis import headings
from starwake.analysis.headings import Outline
from starwake.analysis.items import collect_items, describe_listing, describe_section, format_items
from starwake.analysis.patterns import compile_phrases
from starwake.analysis.project_name import ProjectName
from starwake.analysis.readme import Section
from starwake.analysis.text import count_words, split_sentences
from starwake.analysis.wording import ACTION_VERB

MAX_USE_CASE_COUNT = 5
MIN_USE_CASE_COUNT = 2
MIN_USE_CASE_WORDS = 3
MAX_PARAGRAPH_COUNT = 10

PURPOSE_PHRASE = compile_phrases(
    r"""(?:ideal|perfect|great|useful|handy|suitable|suited|intended) (?:for|when|if),
    (?:is|it's|it’s) (?:designed |built |made |meant )for, can be used (?:to|for|as|in),
    (?:can )?use (?:it|this) (?:to|for|when), you can use \w+ (?:to|for), aimed at, use cases include,
    whether you(?:'re|’re| are), is for (?:people|anyone|teams|developers|you)""",
    "(?<![更不])适合, 适用于, 可用于",
)
PURPOSE_CLAUSE = re.compile(
    r"(?:,|\bit|\bis|\band) (?=(?:ideal|perfect|great|useful|handy|suitable) (?:for|when|if) )"
)
NEGATION = compile_phrases("not, \\w+n['’]t", "不适")
# An example that opens with one of these shows how to operate the project, not what it is for.
OPERATING_VERB = re.compile(
    r"(?:use|run|add|import|enable|build|test|check|keep|provide|help)s? ", re.I
)


def split_paragraphs(section: Section) -> list[str]:
    return [
        sentence
        for paragraph in section.paragraphs[:MAX_PARAGRAPH_COUNT]
        if not paragraph.is_mostly_links and not paragraph.is_mostly_code
        for sentence in split_sentences(paragraph.text)
        if not sentence.endswith((":", "：", "?", "？")) and not NEGATION.search(sentence)
    ]


def get_purpose_clause(sentence: str) -> str:
    """Reduce "A server, perfect for small teams" to "perfect for small teams"."""
    clause = PURPOSE_CLAUSE.search(sentence)
    return sentence[clause.end() :] if clause else sentence


def describe_examples(section: Section) -> list[str]:
    """Return the examples whose caption names a task, such as "Resize a batch of images"."""
    captions = [subsection.title for subsection in section.subsections]
    captions += [text for listing in section.listings for text in describe_listing(listing)]
    if len(section.code_blocks) > 1:
        captions += [paragraph.text for paragraph in section.paragraphs[:MAX_PARAGRAPH_COUNT]]
    tasks = filter(ACTION_VERB.match, format_items(captions))
    return [task for task in tasks if not OPERATING_VERB.match(task)]


def iterate_use_case_groups(outline: Outline, name: ProjectName) -> Iterator[list[str]]:
    """Yield candidate lists of use cases, from the most reliable source to the least."""
    for heading in (headings.USE_CASES, headings.AUDIENCE):
        for section in outline.find_sections(heading):
            yield describe_section(section) or format_items(split_paragraphs(section)[:2])
    for section in outline.sections:
        for listing in section.listings:
            introduction = listing.introduction[-60:]
            is_introduced = headings.USE_CASES.search(introduction) or headings.AUDIENCE.search(
                introduction
            )
            if is_introduced and (
                introduction.endswith((":", "：")) or count_words(introduction) < 6
            ):
                yield format_items(describe_listing(listing))
    for section in outline.find_sections(headings.EXAMPLES):
        yield describe_examples(section)
    for section in outline.opening_sections + outline.find_sections(headings.MOTIVATION):
        sentences = filter(PURPOSE_PHRASE.search, split_paragraphs(section))
        yield format_items(
            get_purpose_clause(name.remove_prefix(sentence)) for sentence in sentences
        )


def extract_use_cases(outline: Outline, name: ProjectName, features: list[str]) -> list[str]:
    groups = (
        [item for item in group if item not in features and count_words(item) >= MIN_USE_CASE_WORDS]
        for group in iterate_use_case_groups(outline, name)
    )
    return collect_items(groups, MIN_USE_CASE_COUNT, MAX_USE_CASE_COUNT)
