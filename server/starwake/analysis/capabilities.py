"""Features stated in prose, for a README that does not list any."""

import re
from collections.abc import Iterable
from itertools import takewhile

from starwake.analysis.items import format_items
from starwake.analysis.patterns import compile_phrases
from starwake.analysis.project_name import ProjectName
from starwake.analysis.readme import Section
from starwake.analysis.text import PARENTHETICAL, count_words, split_sentences
from starwake.analysis.wording import ACTION_VERB, is_noun_phrase

MAX_PARAGRAPH_COUNT = 6
MIN_CAPABILITY_WORDS = 5
SUBJECT_LENGTH = 60  # What a sentence is about shows within this many characters.
MIN_ENUMERATION_LENGTH = 3
MIN_PREDICATE_WORDS = 3

CAPABILITY_VERB = compile_phrases(
    """supports?, provides?, offers?, allows?, lets, enables?, includes?, features, can, handles,
    gives, has an?, comes with, ships with, works, acts as, uses, reduces, designed to(?! be),
    makes it easy, leverages, combines, exposes, produces, delivers, brings, covers, bundles""",
    "支持, 提供, 可以, 지원",
)
CAPABILITY_SUBJECT = re.compile(
    r"(?:(?:you|users) can(?! (?:also|still|find|check|see|read|watch|download))"
    r"|you get|supports) |支持|提供",
    re.I,
)
# Sentences about the authors, the document or how to obtain the project.
OFF_TOPIC = compile_phrases(
    """we, our, i, my, here, below, above, documentation, docs, licen[sc]ed?, paper, examples?,
    these, if, install(?:ed|ation), find (?:it|us|more), readme, demo, contribut\\w+""",
    r"\w\.(?:com|dev|org|io|sh|ai)\b",
)
NAMED_FEATURES = re.compile(
    r"\b(?:[Ff]eatures|[Cc]apabilities),? (?:like|such as|including|include) "
)
ONE_WORD_PHRASE = re.compile(r"^(\S+)\n(?=.+ and )", re.M)
SERIES_SEPARATOR = re.compile(r"(,? (?:and|or) (?=[a-z]+s )|, (?:and |or )?)")
# A word in -s is a plural noun if a preposition follows, as in "files and messages with friends".
PREDICATE = re.compile(
    r"(?:works|runs|comes|ships|integrates|scales|syncs|connects) "
    r"|(?!(?:as|its|this|plus|was|is|less)\b)[a-z]+[^s\W]s (?!(?:for|and|of|with|by|in|per|to) )\w"
)
ENUMERATION = re.compile(r"(?: with|featuring|including| —|:) ([^—:,]{3,60}, [^—:]+)")
CHINESE_ENUMERATION = re.compile(
    r"(?:包含|包括|含|提供|具备) ?((?:[^，。、；：]{4,20}、){2,}[^，。、；：等]{4,20})"
)
NOUN_PHRASE = re.compile(
    r"(?!(?:or|then|only|it|more|making|with|without|no|any|start)\b)\S+(?: \S+){0,6}"
)
PAIRED_ABILITIES = re.compile(r"(?:allows|lets|enables) (?:you|users) [^,]+, and [^,]+")
DEFINING_CLAUSE = re.compile(r" (?:is|are) (?:also )?(?:an?|the|your|one) ")
RELATIVE_CLAUSE = re.compile(r" (?:that|which) (?=[a-z]+s |can )")


def split_named_features(sentence: str) -> list[str]:
    """Split "…includes features like A, B, and C" into A, B and C."""
    match = NAMED_FEATURES.search(sentence)
    if not match:
        return []
    head, _, tail = PARENTHETICAL.sub("", sentence[match.end() :]).partition(", and ")
    phrases = [*head.split(", "), tail.partition(", ")[0]]
    # A single word is usually part of its neighbor, as in "CPU, memory and device hotplug".
    return ONE_WORD_PHRASE.sub(r"\1, ", "\n".join(phrases)).splitlines()


def split_predicates(sentence: str) -> list[str]:
    """Split "…finds the faces, blurs them, and exports a copy" at its verbs."""
    first, *rest = SERIES_SEPARATOR.split(PARENTHETICAL.sub("", sentence))
    predicates = [first]
    for separator, part in zip(rest[::2], rest[1::2], strict=True):
        if PREDICATE.match(part):
            predicates.append(part)
        else:
            predicates[-1] += separator + part
    is_series = len(predicates) > 1 and count_words(predicates[0]) >= MIN_PREDICATE_WORDS
    return predicates if is_series and PREDICATE.match(predicates[0]) else []


def describe_sentence(sentence: str, name: ProjectName) -> list[str]:
    """Return what `sentence` says that the project or its user can do."""
    if sentence.endswith((":", "：", "?", "？")) or count_words(sentence) < MIN_CAPABILITY_WORDS:
        return []
    if CAPABILITY_SUBJECT.match(sentence):
        return split_named_features(sentence) or [sentence]
    predicate = name.find_predicate(sentence)
    # "Acme is a tool that parses logs" gives "parses logs".
    if name.is_subject_of(sentence) and DEFINING_CLAUSE.search(sentence):
        predicate = "".join(RELATIVE_CLAUSE.split(sentence, maxsplit=1)[1:])
    series = split_named_features(predicate) or split_predicates(predicate)
    if not series and PAIRED_ABILITIES.fullmatch(predicate):
        return predicate.split(", and ")
    is_capability = CAPABILITY_VERB.search(" ".join(predicate.split()[:3])) or ACTION_VERB.match(
        predicate
    )
    return series or ([predicate] if is_capability else [])


def describe_enumeration(sentence: str) -> list[str]:
    """Split "A scanner with quality gates, secret detection and live reports" after "with"."""
    if match := CHINESE_ENUMERATION.search(sentence):
        return format_items(match[1].split("、"))
    match = ENUMERATION.search(PARENTHETICAL.sub("", sentence))
    if not match or not is_noun_phrase(sentence) or OFF_TOPIC.search(sentence):
        return []
    phrases = list(takewhile(NOUN_PHRASE.fullmatch, re.split(r",? and |, ", match[1].rstrip("."))))
    # Single words are mostly names, as in "with React, Vue and Svelte".
    is_descriptive = sum(" " in phrase for phrase in phrases) * 2 >= len(phrases)
    is_enumeration = is_descriptive and len(phrases) >= MIN_ENUMERATION_LENGTH
    return format_items(phrases) if is_enumeration else []


def get_sentences(section: Section) -> list[str]:
    return [
        sentence
        for paragraph in section.paragraphs[:MAX_PARAGRAPH_COUNT]
        if not paragraph.is_mostly_links and not paragraph.is_mostly_code
        for sentence in split_sentences(paragraph.text)
    ]


def describe_capabilities(sentences: Iterable[str], name: ProjectName) -> list[str]:
    texts = (text for sentence in sentences for text in describe_sentence(sentence, name))
    return format_items(text for text in texts if not OFF_TOPIC.search(text[:SUBJECT_LENGTH]))
