"""Builds the regular expressions of the rule tables."""

import re

from starwake.analysis.text import CJK_RANGE

# `\b` does not fall between a Latin letter and a Chinese character, and these do.
WORD_START = rf"(?<![^\W{CJK_RANGE}])"
WORD_END = rf"(?![^\W{CJK_RANGE}])"


def join_phrases(phrases: str) -> str:
    """Turn comma-separated expressions into one group of alternatives."""
    alternatives = (" ".join(phrase.split()) for phrase in re.split(r",\s", phrases))
    return f"(?:{'|'.join(filter(None, alternatives))})"


def compile_phrases(words: str, fragments: str = "") -> re.Pattern[str]:
    """Match any of `words` as whole words, or any of `fragments` anywhere, in any letter case.

    `fragments` is for scripts that have no spaces or that inflect, and for anchored expressions.
    """
    pattern = WORD_START + join_phrases(words) + WORD_END
    return re.compile(f"{pattern}|{join_phrases(fragments)}" if fragments else pattern, re.I)
