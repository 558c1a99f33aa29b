"""Removes marketing adjectives and adverbs, and repairs the grammar around them."""

import re

from starwake.analysis.patterns import WORD_START, join_phrases
from starwake.analysis.text import normalize_spaces

FILLER = join_phrases(
    r"""(?:blazing(?:ly)?|lightning|insanely|incredibly|ultra|super)[ -]?(?:fast|quick),
    (?:world|best|first)[ -](?:in-)?class(?= (?!support|citizen)), industry[ -]leading,
    next[ -]gen(?:eration)?, cutting[ -]edge,
    state[ -]of[ -]the[ -]art(?! results| performance| accuracy), battle[ -]tested(?! by| at| in),
    feature[ -](?:rich|packed), (?:production|enterprise|industrial)[ -](?:grade|ready),
    brand[ -]new, game[ -]changing, award[ -]winning, one and only,
    world['’]s (?:most \w+|first|best|\w+est|leading), \#1, no\. ?1,
    (?<!for the )(?<!of the )most (?:popular|powerful|advanced|loved|complete|comprehensive),
    most intelligent, fantastic, beautifully[ -](?:designed|crafted), best and (?:simplest|fastest),
    powerful, ultimate, revolutionary, amazing, incredible, stunning, gorgeous, beautiful, elegant,
    delightful, sleek, premier, definitive, leading(?! to| zero), seamless, effortless,
    supercharged, groundbreaking,
    (?:^|(?<=^the ))(?:best|(?:fast|larg|easi|simpl)est)(?![ -](?:practi|of|for|way|effort|match))
    """,
)
# Praise that is removed from a summary, but is too common to lower the clarity score.
PRAISE = join_phrases(
    """fancy, spiffy, slick, handy, nifty, lovely, wonderful, superb, excellent, exceptional,
    magical, innovative, sophisticated, comprehensive, (?:great|nice|good)[ -]looking,
    awesome(?! list| stuff| things| window| wm)"""
)
SENTENCE_START = r"(?:^|(?<=^a )|(?<=^an )|(?<=^the ))"
SUCCESSOR = join_phrases("alternative, replacement, rewrite, remake, take, version, port, fork")
# A capital letter marks a name. "Modern" is a fact before a language and in a comparison.
MILD_FILLER = (
    rf"(?:(?<!with )(?-i:{PRAISE})|^{PRAISE}(?=,| (?-i:[a-z]))"
    rf"|{SENTENCE_START}modern(?=,| (?-i:[a-z]))(?! (?:\S+ ){{0,2}}{SUCCESSOR}\b))"
)
REMOVABLE_FILLER = f"(?:{FILLER}|{MILD_FILLER})"
INTENSIFIER = join_phrases(
    "very, extremely, truly, really, pretty, amazingly, ridiculously, insanely, incredibly"
)
INTENSIFIED_ADJECTIVE = re.compile(
    rf"(?<![\w-])(?P<article>an? )?(?:{INTENSIFIER}|super|crazy|dead) "
    r"(?=(?P<next>fast|simple|easy|light(?:weight)?|small|tiny|flexible|efficient)\b)",
    re.I,
)
FILLER_ADVERB = re.compile(
    r"(?<=\w) (?:seamlessly|effortlessly|beautifully|with ease)\b(?! and)"
    r"|(?:^|(?<=: ))(?:seamlessly|effortlessly) (?!and)"
    r"|(?:^|(?<=\byou )|(?<=\bto )|(?<=\bcan ))(?:quickly and )?easily (?:and (?=\w+ly )|(?!and|&))"
    r"|,? made (?:easy|simple)(?=[.!]?$)"
    rf"|,? with (?:great|{PRAISE}) \w+(?: (?!and|for)\w+)?(?=[.!]?$)",
    re.I,
)


def compile_leading_filler(filler: str) -> re.Pattern[str]:
    """Match `filler` before a noun or an adjective: "is powerful" would lose its predicate."""
    return re.compile(
        rf"(?<![\w#/-])(?P<article>(?:an?|the) )?(?:(?:{INTENSIFIER}|most|more|massively) )?"
        rf"{filler}(?:,? (?:and|yet|but|&)|,)? (?=(?P<next>[\w.-]+))",
        re.I,
    )


SCORED_FILLER = compile_leading_filler(FILLER)
LEADING_FILLER = compile_leading_filler(REMOVABLE_FILLER)
ADJECTIVE = join_phrases(
    r"""\w+(?:ive|ble|ple|ate|al|[ae]nt|ed|ful|ic|ous|less|weight|ile), [a-z]+-[a-z]+, fast, modern,
    free, small, tiny, clean, secure, robust, easy, new, premium"""
)
# Filler that follows another adjective goes with the comma or conjunction between them.
COORDINATED_FILLER = re.compile(
    rf"\b(?P<head>{ADJECTIVE})(?:,? (?:and|yet|but|&)|,) (?:{INTENSIFIER} )?{REMOVABLE_FILLER}"
    r"(?:,(?= (?-i:[A-Z])))?(?= (?!and\b|yet\b)\w)",
    re.I,
)
FUNCTION_WORD = re.compile(
    r"(?:and|or|for|to|in|on|with|of|by|as|at|than|that|when|it|enough|way|is|are)$", re.I
)
COPULA_END = re.compile(r"\b(?:is|are|be|it|them|and|yet|but|more|as|so) $|& $", re.I)
CHINESE_FILLER = re.compile(
    r"(?:功能)?(?:最强大?|最好用|强大|极致|优雅|革命性|下一代|新一代|业界领先|全网最[全强])(?:的|、|且)"
)
# Most text has no filler, and one search costs less than every substitution. It takes lowercase
# text, because re.IGNORECASE is several times slower over many alternatives.
ANY_FILLER = re.compile(
    rf"{WORD_START}(?:{FILLER}|{PRAISE}|{INTENSIFIER}|modern|easily|super|crazy|dead"
    rf"|with (?:ease|great)|made (?:easy|simple))|{CHINESE_FILLER.pattern}"
)
LEFTOVER_COMMA = re.compile(r"^((?:(?:an?|the) )?[\w-]+),(?= and )", re.I)
MAX_ADJACENT_FILLER_COUNT = 3


def choose_article(word: str) -> str:
    # An initialism is read letter by letter, and an acronym such as "REST" as a word.
    if word[:2].isupper() and not re.match(r"[^AEIOU][AEIOU][A-Z]{2}", word):
        return "an" if word[0] in "AEFHILMNORSX" else "a"
    return "an" if re.match(r"[aeio]|u(?!s[ea]|ni|ti)", word, re.I) else "a"


def replace_filler(match: re.Match[str]) -> str:
    article = match["article"] or ""
    preceding_text = match.string[max(match.start() - 10, 0) : match.start()]
    is_predicate = not article and COPULA_END.search(preceding_text)
    if is_predicate or FUNCTION_WORD.match(match["next"]):
        return match.group()
    if article.lower() in {"a ", "an "}:
        return article[0] + choose_article(match["next"])[1:] + " "
    return "" if match.start() == 0 else article


def remove_filler(text: str) -> str:
    if not ANY_FILLER.search(text.lower()):
        return normalize_spaces(text)
    result = CHINESE_FILLER.sub("", FILLER_ADVERB.sub("", text))
    result = INTENSIFIED_ADJECTIVE.sub(replace_filler, result)
    result = COORDINATED_FILLER.sub(r"\g<head>", result)
    for _ in range(MAX_ADJACENT_FILLER_COUNT):
        result, replacement_count = LEADING_FILLER.subn(replace_filler, result)
        if not replacement_count:
            break
    if result != text:
        result = LEFTOVER_COMMA.sub(r"\1", result)
        if text[0].isupper() and re.match(r"[a-z]+:", result):
            result = result[0].upper() + result[1:]
    return normalize_spaces(result)


def count_filler(text: str) -> int:
    return len(SCORED_FILLER.findall(text))
