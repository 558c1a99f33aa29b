"""The one-line summary, taken from the description or else the README."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from starwake.analysis.headings import OVERVIEW, Outline
from starwake.analysis.project_name import ProjectName
from starwake.analysis.text import (
    CJK_RANGE,
    EDGE_PUNCTUATION,
    URL,
    clean_text,
    count_words,
    fit_sentence,
    format_sentence,
    get_comparison_key,
    is_latin_script,
    normalize_spaces,
    split_sentences,
)
from starwake.analysis.types import RepositoryFacts
from starwake.analysis.wording import (
    ACTION_VERB,
    INSTRUCTION,
    NOTICE,
    PRODUCT_NOUN,
    SLOGAN,
    count_specific_words,
    is_notice,
    is_statement,
    remove_filler,
)

MAX_SUMMARY_LENGTH = 140
MAX_DESCRIPTION_LENGTH = 1000
MAX_OPENING_PARAGRAPH_COUNT = 12
MAX_POINTER_WORDS = 6
MIN_ENGLISH_WORDS = 3
MIN_README_STATEMENT_WORDS = 4
SUFFICIENT_WORD_COUNT = 12  # Past this, a further sentence adds detail and not meaning.

NOT_READ_SUMMARY = (
    "Its description does not say what it does, and its README has not been read yet."
)
NO_DESCRIPTION_SUMMARY = "It has no description, and its README has not been read yet."
UNDESCRIBED_SUMMARY = "Neither its description nor its README says what it does."

SEGMENT_BOUNDARY = re.compile(r" [|｜•]+ |｜|\s//\s| [-—–] (?=[A-Z]\w+ is an? )")
# Where a text in one script runs into its translation without a full stop.
TRANSLATION_BOUNDARY = re.compile(
    rf"(?<=[{CJK_RANGE}）])[ /|,.!—–-]+(?=[A-Z][^{CJK_RANGE}]{{25,}}$)"
    rf"|(?<=[.!])\s*(?=[{CJK_RANGE}])"
)
ENGLISH_HEAD = re.compile(
    rf"([^{CJK_RANGE}]{{25,}}?[a-z.)])(?: ?[/|(（—–-]+ ?|[ ,，]+)(?=\w*[{CJK_RANGE}])"
)
LINK_ASIDE = re.compile(
    rf" ?[(（\[][^()（）\[\]]{{0,60}}?{URL.pattern}[^()（）\[\]]{{0,60}}[)）\]]", re.I
)
BRACKETED_TAG = re.compile(r"^(?:\[[^\[\]]{1,40}\]|【[^【】]{1,20}】) ?(?=\w)| \[[^\[\]]{1,60}\]$")
POINTER_END = re.compile(
    r"(?:[:：>→]|(?:\bat|\bto|\bon|here|\bsee|\bvia|\bfrom|\bof|\bin|\bfor))\W*$", re.I
)
CLAUSE_BOUNDARY = re.compile(r"[，；;]|, | [-—–]+ ")
CONTINUATION = re.compile(
    r"(?:[\w-]+s|built|based|powered|written|made|free|no|with|and|all|now|available|compatible) ",
    re.I,
)


class SummarySource(Enum):
    DESCRIPTION = auto()
    README = auto()
    SLOGAN = auto()  # The description, for lack of anything that says more.
    NONE = auto()


@dataclass(frozen=True)
class Summary:
    text: str
    source: SummarySource


def remove_last_clause(text: str) -> str:
    boundaries = list(CLAUSE_BOUNDARY.finditer(text))
    return text[: boundaries[-1].start()] if boundaries else ""


def remove_links(sentence: str) -> str:
    """Remove URLs, together with the clause that only points at one."""
    head, *tails = URL.split(LINK_ASIDE.sub("", sentence))
    if not tails and not head.endswith(":"):
        return head
    if not POINTER_END.search(head):
        return head if count_words(head) > 1 else ""
    shortened_head = remove_last_clause(head)
    if shortened_head or count_words(head) <= MAX_POINTER_WORDS:
        return shortened_head
    return POINTER_END.sub("", head)


def remove_notice(sentence: str) -> str:
    """Keep the clauses that precede a notice."""
    notice = NOTICE.search(sentence)
    if not notice:
        return sentence
    head = remove_last_clause(sentence[: notice.start()])
    return head if PRODUCT_NOUN.search(head) else ""


def split_translations(sentence: str) -> list[str]:
    if sentence.isascii():
        return [sentence]
    english_head = ENGLISH_HEAD.match(sentence)
    if english_head and count_words(english_head[1]) > MIN_ENGLISH_WORDS:
        return [english_head[1], sentence[english_head.end() :]]
    return TRANSLATION_BOUNDARY.split(sentence)


def extract_sentences(text: str, name: ProjectName) -> list[str]:
    """Split cleaned `text` into sentences without links, notices, filler or a leading name."""
    text = URL.sub(lambda match: f" {match.group()} ", text) if "://" in text else text
    sentences = []
    for segment in SEGMENT_BOUNDARY.split(normalize_spaces(text)):
        for mixed_sentence in split_sentences(segment):
            for sentence in split_translations(mixed_sentence):
                sentence = BRACKETED_TAG.sub("", remove_notice(remove_links(sentence)).strip())
                sentence = sentence.strip(EDGE_PUNCTUATION)
                sentences.append(remove_filler(name.remove_prefix(sentence)))
    return [sentence for sentence in sentences if count_specific_words(sentence, frozenset())]


def prefer_english(sentences: list[str], name: ProjectName) -> list[str]:
    english = [sentence for sentence in sentences if is_latin_script(sentence)]
    other = [sentence for sentence in sentences if not is_latin_script(sentence)]
    has_english_half = count_specific_words(" ".join(english), name.words) >= MIN_ENGLISH_WORDS
    has_english_statement = any(is_statement(sentence, name.words) for sentence in english)
    return english if has_english_statement or has_english_half else other or english


def join_sentences(sentences: Sequence[str]) -> str:
    """Return the first sentence, and as many following ones as are needed and fit whole."""
    summary = fit_sentence(sentences[0], MAX_SUMMARY_LENGTH)
    for sentence in map(format_sentence, sentences[1:]):
        if count_words(summary) >= SUFFICIENT_WORD_COUNT or not summary:
            break
        if SLOGAN.search(sentence) or get_comparison_key(sentence) in get_comparison_key(summary):
            continue
        separator = "" if summary.endswith("。") else " "
        if len(summary + separator + sentence) > MAX_SUMMARY_LENGTH:
            break
        summary += separator + sentence
    return summary


def summarize_statements(sentences: list[str], name: ProjectName) -> str:
    """Start at the first statement, unless it continues a short one that names the subject."""
    for index, sentence in enumerate(sentences):
        if is_statement(sentence, name.words):
            is_continuation = index == 1 and CONTINUATION.match(sentence)
            return join_sentences(sentences[0 if is_continuation else index :])
    return ""


def iterate_opening_texts(outline: Outline, name: ProjectName) -> Iterator[str]:
    for section in outline.opening_sections:
        if not OVERVIEW.search(section.title):
            yield section.title
        for paragraph in section.paragraphs[:MAX_OPENING_PARAGRAPH_COUNT]:
            if not paragraph.is_mostly_links and not paragraph.is_mostly_code:
                yield paragraph.text
    # A definition can follow any heading, such as a link to the documentation.
    for section in outline.early_sections:
        yield from filter(
            name.is_defined_by, (paragraph.text for paragraph in section.paragraphs[:3])
        )


def find_readme_statement(outline: Outline, name: ProjectName) -> str:
    """Prefer a sentence about the project by name ("Acme is a…") to one that names a kind of thing."""
    candidates: list[tuple[int, list[str]]] = []
    for text in iterate_opening_texts(outline, name):
        if is_navigation(text) or is_notice(next(iter(split_sentences(text)), "")):
            continue
        sentences = prefer_english(extract_sentences(text, name), name)
        if not sentences or not is_statement(sentences[0], name.words):
            continue
        first_sentence = sentences[0]
        if INSTRUCTION.search(first_sentence):
            continue
        if name.is_subject_of(text):
            candidates.append((0, sentences))
        elif count_words(first_sentence) < MIN_README_STATEMENT_WORDS:
            continue
        elif PRODUCT_NOUN.search(first_sentence) or ACTION_VERB.match(first_sentence):
            candidates.append((1, sentences))
    if not candidates:
        return ""
    return join_sentences(min(candidates[:3], key=lambda candidate: candidate[0])[1])


def is_informative(sentence: str, name: ProjectName) -> bool:
    """Return whether `sentence` is more than a question or the project's name."""
    if sentence.endswith(("?", "？")) or name.matches(sentence.partition(" for ")[0]):
        return False
    return count_specific_words(sentence, frozenset()) >= 2 and (
        count_specific_words(sentence, name.words) > 0 or count_words(sentence) > 2
    )


def is_navigation(text: str) -> bool:
    return len(re.findall(r" [|·•/] ", text)) >= 2


def read_description(description: str | None, name: ProjectName) -> list[str]:
    text = clean_text((description or "")[:MAX_DESCRIPTION_LENGTH])
    return prefer_english(extract_sentences(text, name), name)


def build_summary(facts: RepositoryFacts, readme_statement: str) -> Summary:
    name = ProjectName(facts.full_name)
    sentences = read_description(facts.description, name)
    if text := summarize_statements(sentences, name):
        return Summary(text, SummarySource.DESCRIPTION)
    if readme_statement:
        return Summary(readme_statement, SummarySource.README)
    sentences = [sentence for sentence in sentences if is_informative(sentence, name)]
    sentences.sort(key=lambda sentence: SLOGAN.search(sentence) is not None)
    if sentences and (text := join_sentences(sentences)):
        return Summary(text, SummarySource.SLOGAN)
    if facts.is_enriched or facts.readme_text:
        return Summary(UNDESCRIBED_SUMMARY, SummarySource.NONE)
    return Summary(
        NOT_READ_SUMMARY if facts.description else NO_DESCRIPTION_SUMMARY, SummarySource.NONE
    )
