"""Core features, from the parts of a README that are most likely to hold them."""

import re
from collections.abc import Iterable, Iterator
from itertools import chain

from starwake.analysis import headings
from starwake.analysis.capabilities import (
    describe_capabilities,
    describe_enumeration,
    get_sentences,
    split_named_features,
)
from starwake.analysis.headings import Outline
from starwake.analysis.items import (
    collect_items,
    describe_heading,
    describe_listing,
    describe_section,
    describe_titled_paragraphs,
    format_items,
    join_label,
)
from starwake.analysis.patterns import compile_phrases
from starwake.analysis.project_name import ProjectName
from starwake.analysis.readme import Listing, Section
from starwake.analysis.text import count_words
from starwake.analysis.wording import is_task

MAX_FEATURE_COUNT = 8
MIN_FEATURE_COUNT = 3
MIN_EXPLAINED_WORDS = 5
MAX_SEARCHED_SECTION_COUNT = 30
MAX_CATALOG_TITLE_WORDS = 4
MAX_TASK_HEADING_WORDS = 8

FEATURE_INTRODUCTION = compile_phrases(
    """features, capabilities, highlights, supports, provides, offers, lets you, allows, you can,
    you get, gives you, such as""",
    "功能, 特性, 特点, 機能, 기능",
)
FEATURE_CAPTION = compile_phrases("features, capabilities", "功能, 特性")
# Introduces other projects, prerequisites or causes.
FOREIGN_INTRODUCTION = compile_phrases(
    "other, alternatives, similar, none of, need, steps, ways, versions, causes", "原因, 需要, 步骤"
)
STEP_NUMBER = re.compile(r"\d")
NOT_A_CATALOG = re.compile(r"(?:for|why|build|\w+ing) ", re.I)  # "For agents", "Writing plugins"
IDENTIFIER = re.compile(r"[a-z]+[A-Z._]\w{3}|\.\w|--\w")  # Opens an entry of an API reference.
# Where the project runs is a requirement, and not a feature.
SUPPORTED = re.compile(
    r"(?!.*\b(?:systems?|platforms?|os|oses|versions?|architectures?|distr\w+):?$)"
    r"(?:currently )?(supported(?: [\w/-]+){1,2}):?$",
    re.I,
)


def is_explanatory(listing: Listing) -> bool:
    """Return whether `listing` explains its items, unlike steps, links and references."""
    if listing.is_ordered or len(listing.rows) < MIN_FEATURE_COUNT or len(listing.header) > 3:
        return False
    if headings.is_housekeeping(listing.caption) or listing.is_quotations:
        return False
    if headings.PROBLEM.search(" ".join([listing.caption, *listing.header])):
        return False
    if listing.is_reference or FOREIGN_INTRODUCTION.search(listing.caption):
        return False
    rows = [row for row in listing.rows[:MAX_FEATURE_COUNT] if row]
    if sum(bool(IDENTIFIER.match(row[0].text)) for row in rows) > 1:
        return False
    explained_rows = [
        row
        for row in rows
        if count_words(" ".join(cell.text for cell in row)) >= MIN_EXPLAINED_WORDS
        and not row[-1].is_mostly_links
    ]
    return len(explained_rows) * 2 > len(rows)


def is_titled(listing: Listing) -> bool:
    return all(row and row[0].title for row in listing.rows[:MIN_FEATURE_COUNT])


def is_introduced_as_features(listing: Listing) -> bool:
    introduction = " ".join([listing.caption, *listing.header])
    is_announced = FEATURE_INTRODUCTION.search(introduction) and not listing.is_reference
    return bool(is_announced) and not FOREIGN_INTRODUCTION.search(listing.caption)


def is_captioned_as_features(listing: Listing) -> bool:
    return bool(FEATURE_CAPTION.search(listing.caption)) and is_introduced_as_features(listing)


def condense_listing(listing: Listing) -> list[str]:
    """Join a list's single words to its caption: "Converts from: PDF, Word, HTML"."""
    texts = describe_listing(listing)
    words = [text for text in texts if count_words(text) == 1]
    if not listing.caption or len(words) < MIN_FEATURE_COUNT:
        return texts
    phrases = [text for text in texts if text not in words]
    return [join_label(listing.introduction, ", ".join(words)), *phrases]


def describe_listings(listings: Iterable[Listing]) -> list[str]:
    return format_items(text for listing in listings for text in condense_listing(listing))


def describe_explained_items(section: Section) -> list[str]:
    return [item for item in describe_section(section) if count_words(item) >= MIN_EXPLAINED_WORDS]


def describe_supported(section: Section) -> list[str]:
    """Condense a list under "Supported formats" into one item."""
    texts = []
    for listing in section.listings:
        if match := SUPPORTED.match(listing.caption) or SUPPORTED.match(section.title):
            passages = [row[0] for row in listing.rows if row]
            leaves = [leaf for passage in passages for leaf in passage.children or [passage]]
            labels = [leaf.title or leaf.text for leaf in leaves[:20] if leaf.text]
            texts.append(join_label(match[1], ", ".join(labels)) if labels else "")
    return format_items(texts[:1])


def describe_cards(outline: Outline) -> list[str]:
    """Return the small headings, each with one paragraph, that follow the title directly."""
    cards = [
        section
        for section in outline.sections
        if section.parent is outline.title_section and section.level == headings.TAGLINE_MIN_LEVEL
        if len(section.paragraphs) == 1 and not section.code_blocks
    ]
    return format_items(map(describe_heading, cards)) if len(cards) >= MIN_FEATURE_COUNT else []


def describe_task_headings(section: Section) -> list[str]:
    titles = format_items(
        subsection.title
        for subsection in section.subsections
        if count_words(subsection.title) <= MAX_TASK_HEADING_WORDS
        and not headings.is_housekeeping(subsection.title)
        and not (
            STEP_NUMBER.match(subsection.title) and headings.INSTALLATION.search(section.title)
        )
    )
    tasks = list(filter(is_task, titles))
    # Getting started is a series of steps, unless it is a tour of several tasks.
    is_steps = headings.FIRST_STEPS.search(section.title) and len(tasks) < MIN_FEATURE_COUNT
    return [] if is_steps else tasks


def is_catalog(section: Section, outline: Outline) -> bool:
    """Return whether `section` lists what the whole project offers, as "Tools" does."""
    return (
        count_words(section.title) <= MAX_CATALOG_TITLE_WORDS
        and not NOT_A_CATALOG.match(section.title)
        and outline.is_top_level(section)
        and not outline.is_within(section, headings.INSTALLATION)
    )


def iterate_listed_features(outline: Outline) -> Iterator[list[str]]:
    """Yield the features that the author lists, from the most reliable source to the least."""
    feature_sections = outline.find_sections(headings.FEATURES)
    for section in filter(outline.is_top_level, feature_sections):
        yield describe_section(section)
    for section in outline.opening_sections:
        yield describe_listings(filter(is_introduced_as_features, section.listings))
    for section in filter(outline.is_prominent, outline.find_sections(headings.MOTIVATION)):
        for part in (section, *section.subsections):
            if not outline.is_within(part, headings.PROBLEM):
                listed_items = describe_listings(filter(is_explanatory, part.listings))
                yield listed_items or format_items(describe_titled_paragraphs(part))
    for section in outline.opening_sections:
        yield describe_listings(filter(is_explanatory, section.listings))
    for section in feature_sections:
        yield describe_section(section)
    for section in outline.find_sections(headings.CATALOG):
        if is_catalog(section, outline):
            yield describe_explained_items(section)


def iterate_implied_features(outline: Outline, name: ProjectName) -> Iterator[list[str]]:
    """Yield features from lists that no heading announces, from prose and from sub-headings."""
    body_sections = [
        section
        for section in outline.sections[:MAX_SEARCHED_SECTION_COUNT]
        if not outline.is_within(section, headings.INSTALLATION)
        and not outline.is_within(section, headings.PROBLEM)
        and not outline.is_within(section, headings.EXAMPLES)
    ]
    for section in body_sections[: headings.EARLY_SECTION_COUNT]:
        yield describe_listings(filter(is_captioned_as_features, section.listings))
        yield describe_listings(filter(is_titled, filter(is_explanatory, section.listings)))
    yield describe_capabilities(chain(*map(get_sentences, outline.opening_sections)), name)
    yield describe_cards(outline)
    for section in outline.find_sections(headings.OVERVIEW):
        if not section.listings:
            yield describe_explained_items(section)
    for section in outline.find_sections(headings.MECHANISM):
        yield describe_listings(filter(is_titled, section.listings))
    yield [item for section in body_sections for item in describe_supported(section)]
    for section in outline.find_sections(headings.TUTORIAL):
        yield describe_task_headings(section)
    for section in outline.opening_sections:
        for sentence in [section.title, *get_sentences(section)]:
            yield describe_enumeration(sentence)
    # Deep in a README, "it" and "you" can refer to anything, so the sentence must use the name.
    for section in outline.sections[:MAX_SEARCHED_SECTION_COUNT]:
        yield describe_capabilities(filter(name.is_prefix_of, get_sentences(section)), name)[:2]


def extract_features(outline: Outline, name: ProjectName, description: list[str]) -> list[str]:
    groups = chain(
        iterate_listed_features(outline),
        (format_items(split_named_features(sentence)) for sentence in description),
        iterate_implied_features(outline, name),
        map(describe_enumeration, description),
        (describe_capabilities([sentence], name) for sentence in description[1:]),
    )
    return collect_items(groups, MIN_FEATURE_COUNT, MAX_FEATURE_COUNT)
