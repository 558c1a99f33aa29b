"""Recognizes a repository's own name at the start of a sentence."""

import re

from starwake.analysis.text import count_words, get_comparison_key
from starwake.analysis.wording import PRODUCT_NOUN

# Each expression captures a subject and ends where the part worth keeping starts.
DEFINITION = re.compile(
    r"(?P<subject>[^,:;]{1,60}?)(?:,? \([^()]{1,80}\))?,? (?:is|are) (?=(?:an?|the|your|one) )"
    r"|(?P<chinese_subject>[^，。：]{1,30}?) ?是(?=一[个款套种個])",
    re.I,
)
LABEL = re.compile(
    r"(?P<subject>.{1,60}?)(?: \([^()]{1,80}\))?(?:[:：｜] ?| ?[—–]+ ?| [-|·]+ |[,，] ?)"
)
PREDICATE = re.compile(
    r"(?P<subject>.{1,40}?)(?: \([^()]{1,80}\))? (?:is |是 ?|(?=(?!(?:was|has|as|its|this|plus)\b)[a-z]+s "
    r"(?!(?:for|and|of|in|by)\b)))"
)
SELF_REFERENCE = re.compile(
    r"(?:this|the) (?:repo|repository|project|package|library|application|app|tool|plugin)$"
    r"|(?:this|it)$|这$|本项目$",
    re.I,
)
# "Acme markup language", but not "Acme for Android" or "Acme client".
APPOSITION = re.compile(r"(?!(?:for|on|in|with|and|to|by)\b)\w\S* (?!(?:for|of|and|to)\b)\w")
GREETING = re.compile(r"(?:welcome to|introducing|meet) |欢迎来到", re.I)
CONTAINER_VERB = re.compile(r"(?:contains|hosts|holds) ")
PROPER_NAME = re.compile(r"(?:The )?(?:[A-Z\d][\w.+!'-]* ?){1,4}$|\S+$")
MIN_REMAINDER_WORDS = 2


class ProjectName:
    def __init__(self, full_name: str) -> None:
        owner, _, name = full_name.rpartition("/")
        self.key = get_comparison_key(name)
        self.owner_key = get_comparison_key(owner)
        spaced_name = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", full_name)
        self.words = frozenset(re.split(r"[\W_]+", f"{full_name} {spaced_name}".casefold()))

    def matches(self, text: str) -> bool:
        """Return whether `text` is the name, allowing for punctuation, a vendor or a suffix."""
        key = get_comparison_key(text).removeprefix("the")
        if key in {self.key.removeprefix("the"), self.owner_key, self.owner_key + self.key}:
            return True
        head, _, last_word = text.rpartition(" ")
        if (
            PRODUCT_NOUN.fullmatch(last_word)
            and get_comparison_key(head).removeprefix("the") == self.key
        ):
            return True
        if len(key) < 3 or count_words(text) > 2:
            return False
        return self.key.startswith(key) or (len(self.key) > 2 and key.endswith(self.key))

    def remove_prefix(self, sentence: str) -> str:
        """Turn "Acme is a parser", "Acme: a parser" and "Acme parses" into their predicates."""
        if greeting := GREETING.match(sentence):
            sentence = sentence[greeting.end() :]
        for pattern in (DEFINITION, LABEL, PREDICATE):
            match = pattern.match(sentence)
            if not match:
                continue
            subject = match["subject"] or match["chinese_subject"]
            is_other_name = pattern is DEFINITION and PROPER_NAME.match(subject)
            if self.matches(subject) or SELF_REFERENCE.match(subject) or is_other_name:
                remainder = sentence[match.end() :]
                if container_verb := CONTAINER_VERB.match(remainder):
                    remainder = remainder[container_verb.end() :]
                if count_words(remainder) >= MIN_REMAINDER_WORDS:
                    return self.remove_prefix(remainder) if pattern is LABEL else remainder
        first_word, _, remainder = sentence.partition(" ")
        is_apposition = get_comparison_key(first_word) == self.key and APPOSITION.match(remainder)
        can_stand_alone = PRODUCT_NOUN.search(remainder) or re.match(
            r"[A-Z\d]\S*(?: \S+){4}", remainder
        )
        return remainder if is_apposition and can_stand_alone else sentence

    def is_subject_of(self, text: str) -> bool:
        matches = (DEFINITION.match(text), PREDICATE.match(text))
        subjects = [match["subject"] or match["chinese_subject"] for match in matches if match]
        return any(self.matches(subject) or SELF_REFERENCE.match(subject) for subject in subjects)

    def is_defined_by(self, text: str) -> bool:
        return DEFINITION.match(text) is not None and self.is_subject_of(text)
