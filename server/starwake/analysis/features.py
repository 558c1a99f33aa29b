"""Core features, from the parts of a README that are most likely to hold them."""

import re
from collections.abc import Iterator

from starwake.analysis import headings
from starwake.analysis.headings import Outline
from starwake.analysis.items import (
    collect_items,
    describe_listing,
    describe_section,
    describe_titled_paragraphs,
    format_items,
)
from starwake.analysis.patterns import compile_phrases
from starwake.analysis.project_name import ProjectName
from starwake.analysis.readme import Listing, Section
from starwake.analysis.text import count_words, split_sentences
from starwake.analysis.wording import ACTION_VERB

MAX_FEATURE_COUNT = 8
MIN_FEATURE_COUNT = 3
MIN_EXPLAINED_WORDS = 5
EARLY_SECTION_COUNT = 6
MAX_SEARCHED_SECTION_COUNT = 30

FEATURE_INTRODUCTION = compile_phrases(
    "features, capabilities, highlights, supports, provides, offers, lets you, allows, you can, you get",
    "功能, 特性, 特点, 機能, 기능",
)
PROBLEM_INTRODUCTION = compile_phrases(
    "problems?, pain, without, struggl\\w+, before, traditional, existing", "痛点, 问题"
)
CAPABILITY_SUBJECT = re.compile(r"(?:it|you can|users can|you get) |支持|提供", re.I)
NOT_A_CAPABILITY = compile_phrases(
    "we, our, i, my, not, here, below, above, documentation, docs, licen[sc]e, paper, examples?, this, these, if"
)
CAPABILITY_VERB = compile_phrases(
    """supports?, provides?, offers?, allows?, lets, enables?, includes?, features, can, handles,
    gives, offers, comes with, works (?:with|on), acts as, uses""",
    "支持, 提供, 可以, 지원",
)


def is_explanatory(listing: Listing) -> bool:
    """Return whether `listing` explains its items, unlike steps, link lists and comparisons."""
    if listing.is_ordered or len(listing.rows) < MIN_FEATURE_COUNT or len(listing.header) > 3:
        return False
    introduction = listing.introduction[-80:]
    if headings.HOUSEKEEPING.search(introduction) and introduction.endswith((":", "：")):
        return False
    if PROBLEM_INTRODUCTION.search(" ".join([introduction, *listing.header])):
        return False
    rows = [row for row in listing.rows[:MAX_FEATURE_COUNT] if row]
    explained_rows = [
        row
        for row in rows
        if count_words(" ".join(cell.text for cell in row)) >= MIN_EXPLAINED_WORDS
        and not row[-1].is_mostly_links
    ]
    return len(explained_rows) * 2 > len(rows)


def is_titled(listing: Listing) -> bool:
    return all(row and row[0].title for row in listing.rows[:MIN_FEATURE_COUNT])


def describe_explanatory_listings(section: Section) -> list[str]:
    listings = filter(is_explanatory, section.listings)
    return format_items(text for listing in listings for text in describe_listing(listing))


def is_capability(sentence: str, name: ProjectName) -> bool:
    """Return whether `sentence` says what the project or its user can do."""
    if sentence.endswith((":", "：", "?", "？")) or NOT_A_CAPABILITY.search(sentence):
        return False
    if count_words(sentence) < MIN_EXPLAINED_WORDS or name.is_defined_by(sentence):
        return False
    has_subject = name.is_subject_of(sentence) or CAPABILITY_SUBJECT.match(sentence)
    if has_subject:
        return bool(
            CAPABILITY_VERB.search(sentence) or ACTION_VERB.match(name.remove_prefix(sentence))
        )
    return bool(ACTION_VERB.match(sentence))


def find_capability_sentences(sections: list[Section], name: ProjectName) -> list[str]:
    sentences = [
        sentence
        for section in sections
        for paragraph in section.paragraphs[:MAX_FEATURE_COUNT]
        if not paragraph.is_quoted and not paragraph.is_mostly_links
        for sentence in split_sentences(paragraph.text)
    ]
    return format_items(
        name.remove_prefix(sentence) for sentence in sentences if is_capability(sentence, name)
    )


def find_named_capabilities(outline: Outline, name: ProjectName) -> list[str]:
    """Return the first sentence of the form "Acme supports…" from each section."""
    items = []
    for section in outline.sections[:MAX_SEARCHED_SECTION_COUNT]:
        if not outline.is_within(section, headings.INSTALLATION):
            items += find_capability_sentences([section], name)[:1]
    return items


def iterate_feature_groups(outline: Outline, name: ProjectName) -> Iterator[list[str]]:
    """Yield candidate lists of features, from the most reliable source to the least."""
    feature_sections = outline.find_sections(headings.FEATURES)
    for section in filter(outline.is_top_level, feature_sections):
        yield describe_section(section)
    for section in outline.opening_sections:
        for listing in section.listings:
            if FEATURE_INTRODUCTION.search(listing.introduction[-60:]):
                yield format_items(describe_listing(listing))
    for section in outline.find_sections(headings.MOTIVATION):
        if not PROBLEM_INTRODUCTION.search(section.title):
            yield describe_explanatory_listings(section) or format_items(
                describe_titled_paragraphs(section)
            )
    for section in outline.opening_sections:
        yield describe_explanatory_listings(section)
    for section in feature_sections:
        yield describe_section(section)
    for section in outline.find_sections(headings.CATALOG):
        if not outline.is_within(section, headings.INSTALLATION):
            yield [
                item
                for item in describe_section(section)
                if count_words(item) >= MIN_EXPLAINED_WORDS
            ]
    for section in outline.sections[:EARLY_SECTION_COUNT]:
        if not outline.is_within(section, headings.INSTALLATION):
            listings = [
                item for item in section.listings if is_titled(item) and is_explanatory(item)
            ]
            yield format_items(text for listing in listings for text in describe_listing(listing))
    for section in outline.find_sections(headings.OVERVIEW):
        yield (
            [item for item in describe_section(section) if count_words(item) >= MIN_EXPLAINED_WORDS]
            if not section.listings
            else []
        )
    yield find_capability_sentences(outline.opening_sections, name)
    yield find_named_capabilities(outline, name)


def extract_features(outline: Outline, name: ProjectName) -> list[str]:
    groups = iterate_feature_groups(outline, name)
    return collect_items(groups, MIN_FEATURE_COUNT, MAX_FEATURE_COUNT)
