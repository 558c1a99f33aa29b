"""The one-line summary, taken from the description or else the README."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from itertools import islice

from starwake.analysis.headings import OVERVIEW, Outline
from starwake.analysis.project_name import ProjectName
from starwake.analysis.sentences import extract_sentences, join_sentences
from starwake.analysis.text import clean_text, count_words, get_comparison_key, split_sentences
from starwake.analysis.types import RepositoryFacts
from starwake.analysis.wording import (
    ACTION_VERB,
    INSTRUCTION,
    PRODUCT_NOUN,
    adds_information,
    count_specific_words,
    get_specific_words,
    is_empty_claim,
    is_notice,
    is_noun_phrase,
    is_only_comparison,
    is_slogan,
    is_statement,
    is_tagline,
)

MAX_DESCRIPTION_LENGTH = 1000
MAX_OPENING_PARAGRAPH_COUNT = 12
MAX_CANDIDATE_COUNT = 3
MIN_README_STATEMENT_WORDS = 4
MAX_BRIEF_WORDS = 4
MIN_ADDED_WORDS = 3

NOT_READ_SUMMARY = (
    "Its description does not say what it does, and its README has not been read yet."
)
NO_DESCRIPTION_SUMMARY = "It has no description, and its README has not been read yet."
UNDESCRIBED_SUMMARY = "Neither its description nor its README says what it does."

ADJECTIVE_LIST = re.compile(r"[\w-]+, [\w-]+,? ")
LEADING_ADVERB = re.compile(r"^(?:Now|Today),? ")
DEFINITION_OPENING = re.compile(r"(?:an?|the|free|open[ -]source|self-hosted),? ", re.I)
CONTINUATION = re.compile(
    r"(?:[\w-]+s|built|based|powered|written|made|free|no|with|and|all|now|available|compatible) ",
    re.I,
)


class SummarySource(Enum):
    DESCRIPTION = auto()
    BRIEF_DESCRIPTION = auto()  # The description, completed from the README.
    README = auto()
    SLOGAN = auto()  # The description, for lack of anything that says more.
    NONE = auto()


@dataclass(frozen=True)
class Summary:
    text: str
    source: SummarySource


def summarize_statements(sentences: list[str], name: ProjectName) -> str:
    """Start at the first statement, or at the sentence that it continues."""
    statements = [sentence for sentence in sentences if is_statement(sentence, name.words)]
    if not statements:
        return ""
    first = statements[0]
    if ADJECTIVE_LIST.match(first) and not PRODUCT_NOUN.search(first):
        first = next(filter(is_noun_phrase, statements), first)
    index = sentences.index(first)
    if index == 1 and CONTINUATION.match(first) and not is_slogan(sentences[0]):
        index = 0
    summary = join_sentences(sentences[index:])
    is_alone = summary == join_sentences([sentences[index]])
    rest = sentences[index + 1 :]
    if is_alone and rest and explains_more(rest[0], summary, name):
        return join_sentences(rest)
    return summary


def explains_more(sentence: str, opening: str, name: ProjectName) -> bool:
    """Return whether `sentence` should replace `opening` where the two do not fit together."""
    if not is_statement(sentence, name.words) or not adds_information(sentence):
        return False
    is_definition = bool(DEFINITION_OPENING.match(sentence)) and is_noun_phrase(sentence)
    return is_only_comparison(opening) or (is_tagline(opening) and is_definition)


def iterate_opening_texts(outline: Outline, name: ProjectName) -> Iterator[str]:
    for section in outline.opening_sections:
        if not OVERVIEW.search(section.title):
            yield section.title
        for paragraph in section.paragraphs[:MAX_OPENING_PARAGRAPH_COUNT]:
            if not paragraph.is_mostly_links and not paragraph.is_mostly_code:
                yield paragraph.text
    # A definition can follow any heading, such as a link to the documentation.
    for section in outline.early_sections:
        texts = (paragraph.text for paragraph in section.paragraphs[:MAX_CANDIDATE_COUNT])
        yield from (text for text in texts if name.is_prefix_of(text) and name.is_defined_by(text))


def iterate_readme_statements(
    outline: Outline, name: ProjectName
) -> Iterator[tuple[str, list[str]]]:
    """Yield each opening text that starts with a statement, along with its sentences."""
    for text in iterate_opening_texts(outline, name):
        if not text or is_navigation(text) or is_notice(split_sentences(text)[0]):
            continue
        sentences = extract_sentences(text, name)
        first = next(iter(sentences), "")
        if not is_statement(first, name.words) or INSTRUCTION.search(first):
            continue
        is_descriptive = is_noun_phrase(first) or ACTION_VERB.match(first)
        if name.is_subject_of(text) or (
            is_descriptive and count_words(first) >= MIN_README_STATEMENT_WORDS
        ):
            yield text, sentences


def find_later_statement(outline: Outline, name: ProjectName) -> str:
    """Return a statement about the project that follows a paragraph's opening sentence."""
    for text in iterate_opening_texts(outline, name):
        for sentence in split_sentences(text)[1:MAX_CANDIDATE_COUNT]:
            clause = LEADING_ADVERB.sub("", sentence)
            sentences = extract_sentences(clause, name) if name.is_subject_of(clause) else []
            if sentences and is_statement(sentences[0], name.words):
                return join_sentences(sentences)
    return ""


def find_readme_statement(outline: Outline, name: ProjectName) -> str:
    """Return the first statement, unless a definition ("Acme is a…") follows closely."""
    candidates = list(islice(iterate_readme_statements(outline, name), MAX_CANDIDATE_COUNT))
    if not candidates:
        return find_later_statement(outline, name)
    definitions = (sentences for text, sentences in candidates if name.is_defined_by(text))
    return join_sentences(next(definitions, candidates[0][1]))


def find_readme_tagline(outline: Outline, name: ProjectName) -> str:
    """Return the first prose under the title, even if no rule recognizes it as a statement."""
    section = outline.title_section or outline.sections[0]
    for paragraph in section.paragraphs[:MAX_CANDIDATE_COUNT]:
        text = paragraph.text
        if paragraph.is_mostly_links or is_navigation(text) or text.endswith((":", "：")):
            continue
        sentences = extract_sentences(text, name)
        if (
            sentences
            and count_words(sentences[0]) >= MIN_README_STATEMENT_WORDS
            and not INSTRUCTION.search(text)
        ):
            return join_sentences(sentences)
    return ""


def is_informative(sentence: str, name: ProjectName) -> bool:
    """Return whether `sentence` is more than a question, a promise or the project's name."""
    if is_empty_claim(sentence):
        return False
    if sentence.endswith(("?", "？")) or count_specific_words(sentence, frozenset()) < 2:
        return False
    if count_words(sentence) > 2 and PRODUCT_NOUN.search(sentence):
        return True
    return not name.matches(sentence.partition(" for ")[0]) and (
        count_specific_words(sentence, name.words) > 0 or count_words(sentence) > 2
    )


def is_navigation(text: str) -> bool:
    return len(re.findall(r" [|·•/] ", text)) >= 2


def read_description(description: str | None, name: ProjectName) -> list[str]:
    text = clean_text((description or "")[:MAX_DESCRIPTION_LENGTH])
    return extract_sentences(text, name)


def complete_summary(text: str, readme_statement: str) -> str:
    """Return a fuller summary if `text` is brief and `readme_statement` adds to it, or else ""."""
    if is_only_comparison(text) and is_noun_phrase(readme_statement):
        return "" if is_only_comparison(readme_statement) else readme_statement
    if readme_statement.startswith(f"{text} "):
        return readme_statement
    if count_specific_words(text, frozenset()) > MAX_BRIEF_WORDS:
        return ""
    words, readme_words = get_specific_words(text), get_specific_words(readme_statement)
    if len(readme_words - words) < MIN_ADDED_WORDS or readme_statement.endswith("…"):
        return ""
    if len(words & readme_words) * 2 >= len(words) and is_noun_phrase(readme_statement):
        return readme_statement
    if count_words(text) < MIN_README_STATEMENT_WORDS:
        return join_sentences([text, *split_sentences(readme_statement)[:1]])
    return ""


def build_summary(
    facts: RepositoryFacts,
    name: ProjectName,
    description: list[str],
    readme_statement: str,
    readme_tagline: str,
) -> Summary:
    text = summarize_statements(description, name)
    if text and readme_statement and (completed := complete_summary(text, readme_statement)):
        return Summary(completed, SummarySource.BRIEF_DESCRIPTION)
    if text:
        return Summary(text, SummarySource.DESCRIPTION)
    if readme_statement:
        return Summary(readme_statement, SummarySource.README)
    sentences = [sentence for sentence in description if is_informative(sentence, name)]
    sentences.sort(key=is_slogan)
    if sentences and (text := join_sentences(sentences)):
        is_continued = get_comparison_key(readme_tagline).startswith(get_comparison_key(text))
        return Summary(readme_tagline if is_continued else text, SummarySource.SLOGAN)
    if readme_tagline:
        return Summary(readme_tagline, SummarySource.README)
    if facts.is_enriched or facts.readme_text:
        return Summary(UNDESCRIBED_SUMMARY, SummarySource.NONE)
    return Summary(
        NOT_READ_SUMMARY if facts.description else NO_DESCRIPTION_SUMMARY, SummarySource.NONE
    )
