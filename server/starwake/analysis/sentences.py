"""Splits a description or a paragraph into clean sentences, and joins them into a summary."""

import re
from collections.abc import Sequence

from starwake.analysis.filler import remove_filler
from starwake.analysis.project_name import ProjectName
from starwake.analysis.text import (
    CJK_RANGE,
    EDGE_PUNCTUATION,
    URL,
    count_words,
    fit_sentence,
    format_sentence,
    get_comparison_key,
    is_latin_script,
    normalize_spaces,
    split_sentences,
)
from starwake.analysis.wording import (
    NOTICE,
    PRODUCT_NOUN,
    adds_information,
    count_specific_words,
    is_noun_phrase,
    is_statement,
    is_tagline,
)

MAX_SUMMARY_LENGTH = 140
MAX_POINTER_WORDS = 6
MIN_LABELLED_STATEMENT_WORDS = 4
MIN_ENGLISH_WORDS = 3
MAX_BRIEF_SENTENCE_WORDS = 5
SUFFICIENT_WORD_COUNT = 10  # Past this, a further sentence adds detail and not meaning.

SEGMENT_BOUNDARY = re.compile(r" [|｜•]+ |｜|\s//\s| [-—–] (?=[A-Z]\w+ is an? )")
# Where a text in one script runs into its translation without a full stop.
TRANSLATION_BOUNDARY = re.compile(
    rf"(?<=[{CJK_RANGE}）])[ /|,.!—–-]+(?=[A-Z][^{CJK_RANGE}]{{25,}}$)"
    rf"|(?<=[.!])\s*(?=[{CJK_RANGE}])"
)
ENGLISH_HEAD = re.compile(
    rf"([^{CJK_RANGE}]{{25,}}?[a-z.)])(?: ?[/|·(（—–-]+ ?|[ ,，]+)(?=\w*[{CJK_RANGE}])"
)
LINK_ASIDE = re.compile(
    rf" ?[(（\[][^()（）\[\]]{{0,60}}?{URL.pattern}[^()（）\[\]]{{0,60}}[)）\]]", re.I
)
BRACKETED_TAG = re.compile(r"^(?:\[[^\[\]]{1,40}\]|【[^【】]{1,40}】) ?(?=\w)| \[[^\[\]]{1,60}\]$")
# "Small, quick and free - A CSV parser"
ADJECTIVE_TAGLINE = re.compile(r"^\w+, \w+,? (?:and|&) (?:\w+ )?\w+ [-—–] (?=(?:an?|the) )", re.I)
REPOSITORY_ASIDE = re.compile(
    r" \((?:main|official|read-only) (?:repo|repository|mirror)\)| star if you [\w ]+\W*$", re.I
)
POINTER_END = re.compile(
    r"(?:[:：>→]|here|\b(?:at|to|on|see|via|from|of|by|in|into|for))\W*$", re.I
)
# What remains when a link or a tag ended the sentence.
DANGLING_END = re.compile(r" (?:(?:in|on|for|of) the|of)$")
CLAUSE_BOUNDARY = re.compile(r"[，；;]|, | [-—–]+ ")
RELATIVE_CLAUSE = re.compile(r" (?:which|that) (?!.* (?:which|that) )[^,]*(?<!:)$")
LINK_LABEL = re.compile(r"\b(?:docs?|documentation|demo|download|link|look|more|here|our)\b", re.I)
AUTHORS_ASIDE = re.compile(r", our [^,]+$")
OPAQUE_TOKEN = re.compile(r"\b[A-Za-z0-9]{32,}\b")  # A wallet address or a hash.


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
    if shortened_head := remove_last_clause(head):
        return shortened_head
    phrase = POINTER_END.sub("", RELATIVE_CLAUSE.sub("", head.rstrip()))
    names_project = (
        count_words(phrase) >= MIN_LABELLED_STATEMENT_WORDS
        and is_noun_phrase(phrase)
        and not LINK_LABEL.search(head)
    )
    return phrase if names_project or count_words(head) > MAX_POINTER_WORDS else ""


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
    text = BRACKETED_TAG.sub("", OPAQUE_TOKEN.sub("", REPOSITORY_ASIDE.sub("", text)))
    text = ADJECTIVE_TAGLINE.sub("", text)
    sentences = []
    for segment in SEGMENT_BOUNDARY.split(normalize_spaces(text)):
        for mixed_sentence in split_sentences(segment):
            for sentence in split_translations(mixed_sentence):
                sentence = remove_notice(remove_links(sentence)).strip(EDGE_PUNCTUATION)
                sentence = DANGLING_END.sub("", AUTHORS_ASIDE.sub("", sentence))
                sentences.append(remove_filler(name.remove_prefix(sentence)))
    return prefer_english(
        [text for text in sentences if count_specific_words(text, frozenset())], name
    )


def prefer_english(sentences: list[str], name: ProjectName) -> list[str]:
    english = [sentence for sentence in sentences if is_latin_script(sentence)]
    other = [sentence for sentence in sentences if not is_latin_script(sentence)]
    if not english or not other:
        return sentences
    english_text = " ".join(english)
    has_english_half = (
        count_specific_words(english_text, frozenset()) > MIN_ENGLISH_WORDS
        and count_specific_words(english_text, name.words) > 1
        and count_words(english_text) * 4 > count_words(" ".join(other))
    )
    has_english_statement = any(is_statement(sentence, name.words) for sentence in english)
    return english if has_english_statement or has_english_half else other


def join_sentences(sentences: Sequence[str]) -> str:
    """Return the first sentence, and as many following ones as are needed and fit.

    After a first sentence of a few words, the next can lose its last clauses to fit.
    """
    summary = fit_sentence(sentences[0], MAX_SUMMARY_LENGTH)
    for sentence in map(format_sentence, sentences[1:]):
        if count_words(summary) >= SUFFICIENT_WORD_COUNT or not summary:
            break
        is_repeated = get_comparison_key(sentence) in get_comparison_key(summary)
        if is_repeated or not adds_information(sentence):
            continue
        separator = "" if summary.endswith("。") else " "
        free_length = MAX_SUMMARY_LENGTH - len(summary + separator)
        if count_words(summary) <= MAX_BRIEF_SENTENCE_WORDS or is_tagline(summary):
            sentence = fit_sentence(sentence, free_length)
        if not sentence or len(sentence) > free_length or sentence.endswith("…"):
            break
        summary += separator + sentence
    return summary
