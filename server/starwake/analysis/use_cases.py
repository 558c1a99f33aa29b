"""Use cases: those that a README names, or else its audience and its examples."""

import re
from collections.abc import Iterable, Iterator

from starwake.analysis import headings
from starwake.analysis.capabilities import get_sentences
from starwake.analysis.example_prompts import PROMPT_CAPTION, describe_prompts
from starwake.analysis.features import MAX_SEARCHED_SECTION_COUNT, describe_task_headings
from starwake.analysis.headings import Outline
from starwake.analysis.items import collect_items, describe_listing, describe_section, format_items
from starwake.analysis.patterns import compile_phrases, join_phrases
from starwake.analysis.project_name import ProjectName
from starwake.analysis.readme import Listing, Section
from starwake.analysis.text import clean_text, count_words, get_comparison_key
from starwake.analysis.wording import ACTION_VERB, is_task

MAX_USE_CASE_COUNT = 5
MIN_USE_CASE_COUNT = 2
MIN_USE_CASE_WORDS = 3
MAX_EXAMPLE_COUNT = 20

AUDIENCE = join_phrases(
    """people, teams, developers, users, researchers, engineers, students, creators, anyone, those,
    designers, founders, marketers, scientists, analysts, writers, businesses, organizations"""
)
TARGET = f"(?:{AUDIENCE}|applications|workloads|projects|workflows|environments)"
# A use case can be cut out of its sentence at one of these.
PURPOSE_CLAUSE = compile_phrases(
    rf"""(?:ideal|perfect|great|useful|handy|suitable|well[ -]suited) (?:for|(?:when|if) you),
    (?:designed|built|made|meant|intended) for (?:(?:[\w-]+ ){{0,2}}{TARGET}|\w{{3,}}ing),
    whether you(?:'re|’re| are), helps (?:you|{AUDIENCE}), aimed at,
    can (?:also )?be used (?:to|for),
    use (?:it|this) (?:to|for|when), for {AUDIENCE} (?:who|that|\w{{3,}}ing)""",
)
PURPOSE_SENTENCE = compile_phrases(
    rf"""you can use \w+ (?:to|for), use cases include, ^whether you(?:'re|’re| are),
    is for (?:you|{AUDIENCE})""",
    "(?<![更不])适合, 适用于, 可用于",
)
USAGE_ADVICE = re.compile(r"\b[Uu]se (?P<tool>\S+(?: \S+)?) to (?=\w)")
DEFINED_TASK = re.compile(rf" for (?=(?:\w+ly )?\w{{3,}}ing[ ,])| to (?={ACTION_VERB.pattern})")
GOAL_COLUMN = compile_phrases(
    """what you(?:'re| are)? (?:do|doing|want|need to), (?:i|you) (?:want|need) to, if you, goal,
    you (?:wonder|ask), ^scenario$""",
    "场景, 你想",
)
LICENSE_TERMS = compile_phrases("licen[sc]ed?")
NEGATION = compile_phrases(r"not, \w+n['’]t", "不适")
# Goals of a reader who is finding their way around the repository.
ORIENTATION = compile_phrases(
    r"""install\w*, ^set ?up, ^get started, contribut(?:e|ing), my environment,
    report an? (?:bug|issue)""",
    "安装",
)
# A comment above a command names a task. One above a statement names a step of a program.
COMMAND_COMMENT = re.compile(r"^(?:#|//) (.+)\n[^=(\n]*$", re.M)


def get_affirmations(section: Section) -> list[str]:
    sentences = (sentence for sentence in get_sentences(section) if not is_open_ended(sentence))
    return [sentence for sentence in sentences if not NEGATION.search(sentence)]


def is_open_ended(sentence: str) -> bool:
    return sentence.endswith((":", "：", "?", "？"))


def find_purpose(sentence: str, name: ProjectName) -> str:
    """Reduce "A server, perfect for small teams" to "perfect for small teams"."""
    clause = PURPOSE_SENTENCE.search(sentence) or PURPOSE_CLAUSE.search(sentence)
    if not clause or is_open_ended(sentence):
        return ""
    opening = sentence[: clause.end()]
    if NEGATION.search(opening) or LICENSE_TERMS.search(opening):
        return ""
    is_whole = clause.re is PURPOSE_SENTENCE
    return name.remove_prefix(sentence) if is_whole else sentence[clause.start() :]


def describe_purposes(sentences: Iterable[str], name: ProjectName) -> list[str]:
    return format_items(find_purpose(sentence, name) for sentence in sentences)


def find_stated_task(sentence: str, name: ProjectName) -> str:
    """Return the task in "Use Acme to find leaks" or "Acme is a tool for finding leaks"."""
    if is_open_ended(sentence):
        return ""
    if (advice := USAGE_ADVICE.search(sentence)) and name.is_prefix_of(advice["tool"]):
        return "" if NEGATION.search(sentence[: advice.start()]) else sentence[advice.end() :]
    if name.is_defined_by(sentence) and (task := DEFINED_TASK.search(sentence)):
        return sentence[task.end() :]
    return ""


def describe_stated_tasks(section: Section, name: ProjectName) -> list[str]:
    return format_items(find_stated_task(sentence, name) for sentence in get_sentences(section))


def describe_goals(section: Section, listing: Listing) -> list[str]:
    """Return the goals in a list of use cases, an "I want to…" table or a list of prompts."""
    if headings.USE_CASES.search(listing.caption) or headings.AUDIENCE.search(listing.caption):
        return describe_listing(listing)
    if listing.header and GOAL_COLUMN.search(listing.header[0]):
        return [row[0].text for row in listing.rows[:MAX_EXAMPLE_COUNT] if row]
    if listing.is_quotations and PROMPT_CAPTION.search(f"{section.title} {listing.caption}"):
        return describe_listing(listing)
    return []


def describe_goal_listings(section: Section) -> list[str]:
    return format_items(
        goal for listing in section.listings for goal in describe_goals(section, listing)
    )


def describe_examples(section: Section) -> list[str]:
    """Return the examples whose caption names a task, such as "Convert a batch of images"."""
    captions = [subsection.title for subsection in section.subsections]
    # Under a plain "Usage" heading, lists and paragraphs are reference text.
    if section.title.casefold() != "usage":
        captions += [text for listing in section.listings for text in describe_listing(listing)]
        if len(section.code_blocks) > 1:
            captions += [paragraph.text for paragraph in section.paragraphs[:MAX_EXAMPLE_COUNT]]
    captions += [
        comment for code in section.code_blocks for comment in COMMAND_COMMENT.findall(code)
    ]
    return list(filter(is_task, format_items(map(clean_text, captions[:MAX_EXAMPLE_COUNT]))))


def iterate_use_case_groups(
    outline: Outline, name: ProjectName, description: list[str]
) -> Iterator[list[str]]:
    """Yield candidate lists of use cases, from the most reliable source to the least."""
    for heading in (headings.USE_CASES, headings.AUDIENCE):
        for section in outline.find_sections(heading):
            names_project = name.key in get_comparison_key(section.title)
            if outline.is_top_level(section) or names_project or count_words(section.title) <= 2:
                yield (
                    describe_goal_listings(section)
                    or describe_section(section)
                    or format_items(get_affirmations(section)[:1])
                )
    for section in outline.sections:
        if not outline.is_within(section, headings.INSTALLATION):
            yield describe_goal_listings(section)
    for section in outline.find_sections(headings.EXAMPLES):
        yield describe_examples(section)
    for section in outline.sections[:MAX_SEARCHED_SECTION_COUNT]:
        yield describe_prompts(section)
    for section in outline.find_sections(headings.TUTORIAL):
        yield describe_task_headings(section)
    for section in outline.opening_sections + outline.find_sections(headings.MOTIVATION):
        yield describe_purposes(get_sentences(section), name)
    for section in outline.sections[: headings.EARLY_SECTION_COUNT]:
        yield describe_purposes(filter(name.is_prefix_of, get_sentences(section)), name)
    yield describe_purposes(description, name)


def is_use_case(item: str, features: list[str]) -> bool:
    is_repeated = any(item.rstrip(".").casefold() in feature.casefold() for feature in features)
    is_substantial = count_words(item) >= MIN_USE_CASE_WORDS
    return is_substantial and not is_repeated and not ORIENTATION.search(item)


def select_use_cases(groups: Iterable[list[str]], features: list[str]) -> list[str]:
    use_case_groups = ([item for item in group if is_use_case(item, features)] for group in groups)
    return collect_items(use_case_groups, MIN_USE_CASE_COUNT, MAX_USE_CASE_COUNT)


def extract_use_cases(
    outline: Outline, name: ProjectName, description: list[str], features: list[str]
) -> list[str]:
    stated_tasks = (describe_stated_tasks(section, name) for section in outline.opening_sections)
    use_cases = select_use_cases(iterate_use_case_groups(outline, name, description), features)
    return use_cases or select_use_cases(stated_tasks, features)
