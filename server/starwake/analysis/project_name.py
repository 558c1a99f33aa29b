"""Recognizes a repository's own name at the start of a sentence."""

import re

from starwake.analysis.text import WORD, count_words, get_comparison_key
from starwake.analysis.wording import ACTION_VERB, ARTICLE, PRODUCT_NOUN, is_noun_phrase

# Each expression captures a subject and ends where the part worth keeping starts.
DEFINITION = re.compile(
    r"(?P<subject>[^,:;]{1,60}?)(?:,? \([^()]{1,80}\)|, [^,]{1,50},)?,?"
    r" (?:is|are) (?=(?:an?|the|your|one) )"
    r"|(?P<chinese_subject>[^，。：]{1,30}?) ?是(?=一[个款套种個])",
    re.I,
)
LABEL = re.compile(
    r"(?P<subject>.{1,60}?)(?: ?\([^()]{1,80}\))?(?:[:：｜] ?| ?[—–]+ ?| [-|·]+ |[,，] ?)"
)
QUALIFIED_LABEL = re.compile(
    r"(?P<subject>\S{1,40})(?: project| (?:app )?for [^:–—]{1,40}?)(?::| [-–—]) ", re.I
)
PREDICATE = re.compile(
    r"(?P<subject>.{1,40}?)(?: \([^()]{1,80}\))? (?:is |是 ?|"
    r"(?=(?!(?:was|has|as|its|this|plus)\b)[a-z]+s (?!(?:for|and|of|in|by|only|that|which)\b)))"
)
# A product name that differs from the repository's: "Acme Studio - A parser".
OTHER_NAME_LABEL = re.compile(
    r"(?!(?i:deprecated|archived|unmaintained|obsolete))"
    r"[\w.+-]+(?: [A-Z][\w.+-]*)?(?:[:,]| [-–—]) (?=[Aa]n? |the )"
)
SELF_REFERENCE = re.compile(
    r"(?:this|the) (?:repo|repository|project|package|library|application|app|tool|plugin"
    r"|action|module|utility)$|(?:this|it)$|这$|本项目$",
    re.I,
)
# "Acme markup language", but not "Acme for Android" or "Acme client".
APPOSITION = re.compile(
    r"(?!(?:for|on|in|with|and|to|by|your)\b)\w[^\s,]* (?!(?:for|of|in|and|to|that)\b)\w"
)
TITLE = re.compile(r"[A-Z\d]\S*(?: \S+){4}")
GREETING = re.compile(r"(?:welcome to|introducing|meet|it['’]s(?= an? )) |欢迎来到", re.I)
CONTAINER_VERB = re.compile(r"^(?:contains|consists of|hosts|holds) ")
PROPER_NAME = re.compile(r"(?:The )?[A-Z\d]\S*(?: (?:by |for )?[A-Z\d]\S*){0,4}$|\S+$")
CLAUSE_START = re.compile(r"[,:] | ?[—–] ?")
VERB_START = re.compile(
    r"(?:also |[a-z]+ly )?(?:can|doesn['’]t|[a-z]+s) (?!(?:for|and|of|can|are|have) )"
)
VERSION = re.compile(r"v?\d{1,3}b?")
MIN_PARTIAL_MATCH_LENGTH = 3
MAX_CLAUSE_COUNT = 5
MIN_REMAINDER_WORDS = 2
# In a shorter phrase the name can be the topic, as in "JavaScript Style Guide".
MIN_APPOSITION_WORDS = 3


def get_subject(match: re.Match[str]) -> str:
    return match["subject"] or match["chinese_subject"]


def find_phrase_after_other_name(sentence: str) -> str:
    """Return "A parser" for "Acme Studio - A parser", or else ""."""
    label = OTHER_NAME_LABEL.match(sentence)
    if not label or PRODUCT_NOUN.search(label.group()):
        return ""
    remainder = sentence[label.end() :]
    return remainder if is_noun_phrase(remainder) else ""


class ProjectName:
    def __init__(self, full_name: str) -> None:
        owner, _, name = full_name.rpartition("/")
        self.key = get_comparison_key(name)
        self.owner_key = get_comparison_key(owner)
        spaced_name = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", full_name)
        self.words = frozenset(WORD.findall(f"{full_name} {spaced_name}".casefold()))

    def matches(self, text: str) -> bool:
        """Return whether `text` is the name, allowing for punctuation, a vendor or a suffix."""
        key = get_comparison_key(text).removeprefix("the")
        if key in {self.key.removeprefix("the"), self.owner_key, self.owner_key + self.key}:
            return True
        if key.startswith(self.key) and VERSION.fullmatch(key, len(self.key)):
            return True
        head, _, last_word = text.rpartition(" ")
        if PRODUCT_NOUN.fullmatch(last_word) and get_comparison_key(head).removeprefix("the") in {
            self.key,
            self.owner_key + self.key,
        }:
            return True
        if min(len(key), len(self.key)) < MIN_PARTIAL_MATCH_LENGTH:
            return False
        has_vendor = get_comparison_key(text.partition(" ")[2]) == self.key
        return has_vendor or (self.key.startswith(key) and count_words(text) <= 2)

    def remove_prefix(self, sentence: str) -> str:
        """Turn "Acme is a parser", "Acme: a parser" and "Acme parses" into their predicates."""
        if greeting := GREETING.match(sentence):
            sentence = sentence[greeting.end() :]
        return (
            self.find_remainder(sentence)
            or find_phrase_after_other_name(sentence)
            or self.find_apposition(sentence)
            or sentence
        )

    def find_remainder(self, sentence: str) -> str:
        """Return what follows the name where it is a subject or a label, or else ""."""
        for pattern in (DEFINITION, QUALIFIED_LABEL, LABEL, PREDICATE):
            match = pattern.match(sentence)
            if not match or not self.is_named_by(match):
                continue
            remainder = sentence[match.end() :]
            if SELF_REFERENCE.match(get_subject(match)):
                remainder = CONTAINER_VERB.sub("", remainder)
            if count_words(remainder) >= MIN_REMAINDER_WORDS:
                # A label can precede a sentence that repeats it: "Acme: Acme is a parser".
                return (self.find_remainder(remainder) if pattern is LABEL else "") or remainder
        return ""

    def is_named_by(self, match: re.Match[str]) -> bool:
        """Return whether the subject of `match` is the project, and not the start of a phrase."""
        subject, remainder = get_subject(match), match.string[match.end() :]
        key = get_comparison_key(subject)
        if match.re is DEFINITION and (PROPER_NAME.match(subject) or key.startswith(self.key)):
            return True
        if match.group().endswith(", ") and key != self.key and not ARTICLE.match(remainder):
            return False
        if match.group() == f"{subject} " and self.is_noun(remainder.partition(" ")[0]):
            return False
        return self.is_reference(subject)

    def is_noun(self, word: str) -> bool:
        """Tell a plural from a verb: "Acme plugins that…", but "Acme stores…"."""
        is_known_noun = word in self.words or PRODUCT_NOUN.fullmatch(word)
        return bool(is_known_noun) and not ACTION_VERB.match(f"{word} ")

    def find_apposition(self, sentence: str) -> str:
        """Return "static site generator" for "Acme static site generator", or else ""."""
        first_word, _, remainder = sentence.partition(" ")
        is_apposition = get_comparison_key(first_word) == self.key and APPOSITION.match(remainder)
        can_stand_alone = TITLE.match(remainder) or (
            PRODUCT_NOUN.search(remainder) and len(remainder.split()) >= MIN_APPOSITION_WORDS
        )
        return remainder if is_apposition and can_stand_alone else ""

    def is_subject_of(self, text: str) -> bool:
        matches = (DEFINITION.match(text), PREDICATE.match(text))
        subjects = [get_subject(match) for match in matches if match]
        return any(map(self.is_reference, subjects))

    def is_defined_by(self, text: str) -> bool:
        return DEFINITION.match(text) is not None and self.is_subject_of(text)

    def find_predicate(self, sentence: str) -> str:
        """Return what the first clause that has the project as its subject says, or ""."""
        starts = [0, *(match.end() for match in CLAUSE_START.finditer(sentence))]
        for clause in (sentence[start:] for start in starts[:MAX_CLAUSE_COUNT]):
            words = clause.split(" ")
            for length in (1, 2, 3):
                subject, predicate = " ".join(words[:length]), " ".join(words[length:])
                if VERB_START.match(predicate) and self.is_reference(subject):
                    return predicate.removeprefix("also ").removeprefix("is ")
        return ""

    def is_prefix_of(self, sentence: str) -> bool:
        words = sentence.split(" ")
        return any(self.matches(" ".join(words[:length])) for length in (1, 2, 3))

    def is_reference(self, subject: str) -> bool:
        return self.matches(subject) or SELF_REFERENCE.match(subject) is not None
