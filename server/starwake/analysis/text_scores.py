"""The scores that come from what a project says about itself: pain point and clarity.

Each signal counts once, so repeating a keyword earns nothing.
"""

import re
from collections import Counter
from dataclasses import dataclass

from starwake.analysis import headings
from starwake.analysis.filler import count_filler
from starwake.analysis.headings import Outline
from starwake.analysis.patterns import compile_phrases
from starwake.analysis.readme import Readme, Section
from starwake.analysis.scoring import Part, format_count, scale_logarithmically, score_checklist
from starwake.analysis.summary import Summary, SummarySource
from starwake.analysis.text import clean_text, count_words, split_sentences
from starwake.analysis.types import DeepDive, RepositoryFacts

MAX_PITCH_LENGTH = 4000
MAX_CLEAR_README_WORDS = 6000
MIN_SECTION_WORDS = 12

ALTERNATIVE = compile_phrases(
    """alternatives?, replace(?:s|ment)?, instead of, drop-in, unlike, compared (?:to|with),
    rather than""",
    "替代, 代替, 平替, 取代, 相比, 不同于, 대체, 대신, альтернатив",
)
BURDEN = compile_phrases(
    r"""without, no (?:more|need|longer), tired of, tedious, painful, hassle, frustrat\w+,
    struggl\w+, hard to, difficult, expensive, manually, error-prone, boilerplate, bloat\w*,
    lock-in, sav(?:es?|ing) (?:you|time), reduces?, eliminates?, avoids?, simplif(?:y|ies),
    automat(?:es?|ically), solves?""",
    """无需, 不用, 不再, 告别, 繁琐, 麻烦, 痛点, 解决, 节省, 降低, 简化, 自动, 一键, 不要, 自動,
    없이, 자동, без\\b, автоматич""",
)
INSTALL_COMMAND = re.compile(
    r"\b(?:install|npx|uvx|docker (?:run|compose)|go get|git clone|cargo add)\b"
)
BADGE_URL = re.compile(
    r"badge|shields\.io|star-history|contrib\.rocks|logo|icon|sponsor|avatar", re.I
)
DOCUMENTATION_URL = re.compile(r"docs?\b|documentation|wiki|guide|manual", re.I)
KEYWORD = re.compile(r"[^\W\d_]{4,}")
GRAMMAR_WORD = re.compile(r"\b(?:the|a|an|to|of|and|is|it|for|with|that|you|your|in|on)\b")


@dataclass(frozen=True)
class Pitch:
    """The description, the README's introduction and its rationale, without keyword lists."""

    prose: str
    has_rationale: bool
    has_keyword_list: bool


@dataclass(frozen=True)
class Presentation:
    """How a project presents itself."""

    readme: Readme
    pitch: Pitch
    summary: Summary
    readme_statement: str
    deep_dive: DeepDive


def get_prose(sections: list[Section]) -> str:
    texts = [
        passage.text
        for section in sections[:6]
        for passage in section.paragraphs[:8]
        + [cell for listing in section.listings[:2] for row in listing.rows[:8] for cell in row]
        if not passage.is_mostly_links
    ]
    return "\n".join(texts)[:MAX_PITCH_LENGTH]


def is_keyword_list(sentence: str) -> bool:
    """Return whether `sentence` is a long run of words with no grammar, or of repeated words."""
    keywords = KEYWORD.findall(sentence.casefold())
    if len(keywords) < 15:
        return False
    if (
        max(Counter(keywords).values()) > len(keywords) / 4
        or len(set(keywords)) < len(keywords) / 2
    ):
        return True
    return sentence.isascii() and len(keywords) >= 25 and not GRAMMAR_WORD.search(sentence)


def read_pitch(facts: RepositoryFacts, outline: Outline) -> Pitch:
    rationale = get_prose(outline.find_sections(headings.MOTIVATION))
    description = clean_text((facts.description or "")[:MAX_PITCH_LENGTH])
    lines = "\n".join([description, get_prose(outline.opening_sections), rationale]).splitlines()
    sentences = [sentence for line in lines for sentence in split_sentences(line)]
    prose = [sentence for sentence in sentences if not is_keyword_list(sentence)]
    reasons = [line for line in rationale.splitlines() if not is_keyword_list(line)]
    return Pitch(
        prose="\n".join(prose),
        has_rationale=count_words(" ".join(reasons)) >= MIN_SECTION_WORDS,
        has_keyword_list=len(prose) < len(sentences),
    )


def score_pain(facts: RepositoryFacts, presentation: Presentation) -> list[Part]:
    pitch = presentation.pitch
    names_alternative = bool(ALTERNATIVE.search(pitch.prose))
    names_burden = bool(BURDEN.search(pitch.prose))
    if facts.forks is None:
        demand = Part(1.5)
    else:
        points = 3 * scale_logarithmically(facts.forks, 30, 20_000)
        demand = Part(points, f"{format_count(facts.forks, 'fork')} as a sign of demand")
    checks = [
        ("the work it saves", 2.0, names_burden),
        ("what it replaces", 1.5, names_alternative),
    ]
    if not facts.is_enriched:
        passed, _ = score_checklist(checks, "The description states", "Could not find")
        return [Part(2.5, "README not read yet"), passed, demand]
    checks = [
        ("why it exists", 2.0, pitch.has_rationale),
        *checks,
        ("use cases", 1.0, bool(presentation.deep_dive.use_cases)),
    ]
    passed, failed = score_checklist(checks, "States", "Could not find")
    has_statement = presentation.summary.source not in {SummarySource.SLOGAN, SummarySource.NONE}
    return [Part(float(has_statement)), passed, demand, failed]


def score_description(summary: Summary) -> Part:
    """Return up to 1 point, for the caller to weight."""
    if summary.source is SummarySource.DESCRIPTION and count_words(summary.text) >= 6:
        return Part(1, "The description says what it does")
    if summary.source in {SummarySource.DESCRIPTION, SummarySource.BRIEF_DESCRIPTION}:
        return Part(0.7, "The description is brief but names what it is")
    if summary.source is SummarySource.SLOGAN:
        return Part(0.3, "The description says little about what it does")
    return Part(0, "No description that says what it does")


def score_clarity(facts: RepositoryFacts, presentation: Presentation) -> list[Part]:
    readme, pitch = presentation.readme, presentation.pitch
    description = score_description(presentation.summary)
    filler_count = count_filler(pitch.prose)
    penalties = []
    if pitch.has_keyword_list:
        penalties.append(Part(-3, "Padded with keywords"))
    if filler_count >= (3 if facts.is_enriched else 1):
        points = -1 if filler_count < 6 else -2
        penalties.append(Part(points, f"{format_count(filler_count, 'marketing word')} up front"))
    if not facts.is_enriched:
        description = Part(5 * description.points, description.evidence)
        return [description, Part(2, "README not read yet"), *penalties]
    description = Part(2 * description.points, description.evidence)
    if not readme.text.strip():
        return [description, Part(0, "No README"), *penalties]
    if count_words(readme.text) > MAX_CLEAR_README_WORDS:
        penalties.append(Part(-1, "The README is very long"))
    code_blocks = [block for section in readme.sections for block in section.code_blocks]
    has_setup = any(headings.INSTALLATION.search(section.title) for section in readme.sections)
    checks = [
        ("a clear opening", 1.5, bool(presentation.readme_statement)),
        ("features", 2.0, len(presentation.deep_dive.core_features) >= 3),
        ("setup steps", 1.5, has_setup or any(map(INSTALL_COMMAND.search, code_blocks))),
        ("code examples", 1.0, not all(map(INSTALL_COMMAND.search, code_blocks))),
        ("pictures", 1.0, not all(map(BADGE_URL.search, readme.image_urls))),
        ("links to docs", 1.0, any(map(DOCUMENTATION_URL.search, readme.link_urls))),
    ]
    passed, failed = score_checklist(checks, "The README has", "Could not find")
    return [passed, *penalties, description, failed]
