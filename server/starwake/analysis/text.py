"""Plain-text operations shared by summaries and deep dives."""

import html
import re
import unicodedata

import emoji

CJK_RANGE = r"\u3040-\u30ff\u3400-\u9fff"
CJK_CHARACTER = re.compile(f"[{CJK_RANGE}]")
CJK_CHARACTERS_PER_WORD = 1.7
WORD = re.compile(rf"[^\W_{CJK_RANGE}]+")
NON_LATIN_LETTER = re.compile(r"[^\W\d_\x00-\u024f\u1e00-\u1eff]")
# The scheme has no word boundary: archived descriptions lose the space before a link.
URL = re.compile(r"(?:(?:https?|ftp)://|www\.)[^\s<>()，。；）\u3400-\u9fff]*(?<![.,;:!?])", re.I)

EMOTICON = re.compile(r"(?<!\S)(?:[:;]-?[)D]|<3)(?!\S)")
SHORTCODE = re.compile(r":[a-z0-9_+-]{1,40}:")
WITH_HEART = re.compile(
    " with [❤♥💙💜💚💖]"
)  # "Made with ❤ in Lua" needs more than the emoji removed.
# Symbols, controls, format characters, surrogates, private use and enclosing marks.
DECORATION_CATEGORIES = frozenset({"So", "Cc", "Cf", "Cs", "Co", "Cn", "Me"})
MEANINGFUL_SYMBOLS = frozenset("°→↔\u200c")
EMOJI_MODIFIERS = frozenset("\ufe0e\ufe0f🏻🏼🏽🏾🏿")
NON_PRINTABLE_OR_NON_ASCII = re.compile(r"[^ -~]")

HTML_TAG_NAMES = "a|b|i|p|u|br|em|img|div|span|strong|code|sub|sup|small|center|font|h[1-6]"
MARKUP_REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"!\[[^\[\]]{0,200}\](?:\([^()]{0,500}\)|\[[^\[\]]{0,50}\])", " "),
        (r"\[([^\[\]]{0,200})\](?:\([^()]{0,500}\)|\[[^\[\]]{0,50}\])", r"\1"),
        (rf"(?i)</?(?:{HTML_TAG_NAMES})\b[^<>]{{0,500}}>|\[![A-Z]+\]", " "),
        (r"(?<!\w)</?([A-Za-z][\w -]{0,30}?) ?/?>", r"\1"),
        (r"(?<![\w*])([*_])(?=\w)([^*_]{1,200})(?<=\S)\1(?![\w*])", r"\2"),
        (r"\*{2,}|`+|~~+|^ *#{1,6} ", ""),
    ]
]

MARKUP_CHARACTER = re.compile(r"[\[<*_`~#]")
STRAY_SPACE = re.compile(r" (?:(?=[,;:!?)，。]+(?: |$)|\.(?: |$))|(?<=\( ))")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")
SENTENCE_BOUNDARY = re.compile(
    r"(?<=[。！？])(?![”」）)])\s*"
    r"|(?<=[.!?])(?<!\be\.g\.)(?<!\bi\.e\.)(?<!\bvs\.)(?<!\bincl\.)(?<!\b[A-Z]\.)(?<!\b(?:Dr|Mr|St)\.)"
    r"(?<!\ba\.k\.a\.)(?<!\bInc\.)(?<!\bBros\.)\s+(?![a-z]|\d+\))"
    r"|(?<=[a-z]{4}\.)(?<!approx\.)(?<!\b(?:incl|excl|misc|resp)\.)\s+"
)
PARENTHETICAL = re.compile(r" \([^()]*\)(?!\w)|（[^（）]*）")
# A cut before one of these leaves a complete phrase.
CLAUSE_BOUNDARY = re.compile(
    r"[;；，]| ?[—–]+ | --? |—|: |：| \("
    r"|, (?=(?:provid|enabl|mak|allow|offer|support|featur|bring|giv|lett|help|us|combin)ing )"
    r"|, (?=(?:which|where|with|without|while|so|but|plus|from|such as|all|then|no"
    r"|built|based|powered|designed|written|made|and (?:it|its|is|you|a|an|the))\b)"
    r"| (?=(?:such as|including|so that|so you|while|without|powered by|built (?:on|with))\b)"
)
# A cut before one of these loses a qualifier, which is better than an unfinished sentence.
QUALIFIER_BOUNDARY = re.compile(
    r",? (?:as well as|along with|and also|(?<!\bso )(?<!\bsuch )that|which|designed (?:to|for)) "
    r"|(?<=[a-z]s)(?<!ates)(?<!works)(?<!acts) with (?=[a-z][^,]{0,30}, )"  # A list of extras.
)
DANGLING_WORDS = re.compile(
    r"(?:[ ,]+(?:a|an|the|and|or|of|to|for|with|in|on|at|by|from|that|which|as|is|are|via|its"
    r"|your|into|like|(?<=, )all|&|\+))+$",
    re.I,
)
EDGE_PUNCTUATION = " ,;:|·•*=~—–-→，、；：｜"
BRACKET_PAIRS = {"(": ")", "（": "）", "[": "]", "“": "”", "「": "」", "【": "】"}
QUOTATION = re.compile(r'^["“「]([^"“”「」]*)["”」][.。]?$')
# Each boundary, in order of preference, with the least fraction of the limit that a cut must keep.
CUT_BOUNDARIES = [(CLAUSE_BOUNDARY, 0.4), (QUALIFIER_BOUNDARY, 0.45)]


def remove_decoration(match: re.Match[str]) -> str:
    character = match.group()
    if character in EMOJI_MODIFIERS:
        return ""
    if character in MEANINGFUL_SYMBOLS:
        return "/" if emoji.is_emoji(character) else character
    is_decoration = unicodedata.category(character) in DECORATION_CATEGORIES
    return " " if is_decoration or emoji.is_emoji(character) else character


def normalize_spaces(text: str) -> str:
    return STRAY_SPACE.sub("", " ".join(text.split()))


def remove_emoji(text: str) -> str:
    text = SHORTCODE.sub(lambda match: emoji.emojize(match.group(), language="alias"), text)
    return NON_PRINTABLE_OR_NON_ASCII.sub(remove_decoration, WITH_HEART.sub("", text))


def clean_text(text: str) -> str:
    """Return `text` on one line without emoji or markup. URLs are kept."""
    text = remove_emoji(EMOTICON.sub("", html.unescape(text)))
    if MARKUP_CHARACTER.search(text):
        for pattern, replacement in MARKUP_REPLACEMENTS:
            text = pattern.sub(replacement, text)
    return normalize_spaces(text)


def split_sentences(text: str) -> list[str]:
    return [sentence for sentence in SENTENCE_BOUNDARY.split(text) if sentence]


def count_words(text: str) -> int:
    """Count words comparably across scripts; Chinese and Japanese have no spaces."""
    cjk_count = 0 if text.isascii() else len(CJK_CHARACTER.findall(text))
    return len(WORD.findall(text)) + round(cjk_count / CJK_CHARACTERS_PER_WORD)


def is_latin_script(text: str) -> bool:
    return text.isascii() or len(NON_LATIN_LETTER.findall(text)) * 12 <= len(text)


def get_comparison_key(text: str) -> str:
    return NON_ALPHANUMERIC.sub("", text.casefold())


def remove_unclosed_bracket(text: str) -> str:
    for opening, closing in BRACKET_PAIRS.items():
        if text.count(opening) > text.count(closing):
            head, _, tail = text.rpartition(opening)
            text = head or tail
    return text.strip()


def shorten_text(text: str, max_length: int) -> str:
    """Fit `text` by dropping parentheses, then clauses, then words. The last adds an ellipsis."""
    if len(text) > max_length:
        text = PARENTHETICAL.sub("", text)
    if len(text) <= max_length:
        return text
    for boundary, min_fraction in CUT_BOUNDARIES:
        clause_ends = [
            match.start()
            for match in boundary.finditer(text, 0, max_length + 20)
            if max_length * min_fraction <= match.start() <= max_length
        ]
        if clause_ends:
            return DANGLING_WORDS.sub("", remove_unclosed_bracket(text[: clause_ends[-1]]))
    head = text[:max_length]
    cut_index = max(head.rfind(", "), head.rfind("、"))
    if cut_index < max_length * 0.7:
        word_ends = [match.start() for match in re.finditer(f"[ {CJK_RANGE}]", head)]
        cut_index = word_ends[-1] if word_ends else 0
    head = DANGLING_WORDS.sub("", remove_unclosed_bracket(head[:cut_index]))
    head = head.rstrip(EDGE_PUNCTUATION + ".")
    return f"{head}…" if head else ""


def remove_enclosing_quotes(text: str) -> str:
    if text.count('"') == 1:
        return text.replace('"', "")
    return QUOTATION.sub(r"\1", text)


def format_sentence(text: str) -> str:
    """Capitalize and terminate `text`, which adds at most one character."""
    text = remove_enclosing_quotes(text.strip(EDGE_PUNCTUATION))
    text = text.removeprefix("/ ").rstrip("!！.。/" + EDGE_PUNCTUATION)
    if not text:
        return ""
    # Identifiers such as "iOS" and "yt-dlp.conf" keep their case.
    if re.match(r"[a-zа-я][a-zа-я'’-]*(?:[ ,]|$)|[a-z]+ ?/ ?[a-z]+ ", text):
        text = text[0].upper() + text[1:]
    if text.endswith(("?", "？", "…")):
        return text
    return text + ("。" if CJK_CHARACTER.search(text) and not is_latin_script(text) else ".")


def fit_sentence(text: str, max_length: int) -> str:
    return format_sentence(shorten_text(text.rstrip(".。"), max_length - 1))
