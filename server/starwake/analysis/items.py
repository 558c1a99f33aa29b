"""Turns list items, table rows and sub-headings into clean sentences."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import chain, zip_longest

from starwake.analysis.filler import remove_filler
from starwake.analysis.headings import HOUSEKEEPING, INSTALLATION, PROBLEM, is_housekeeping
from starwake.analysis.patterns import compile_phrases, join_phrases
from starwake.analysis.readme import SUMMARY_LEVEL, Listing, Passage, Section
from starwake.analysis.text import (
    CJK_CHARACTER,
    EDGE_PUNCTUATION,
    URL,
    count_words,
    fit_sentence,
    get_comparison_key,
    split_sentences,
)
from starwake.analysis.wording import ACTION_VERB, INSTRUCTION, NOTICE, is_only_praise

MAX_ITEM_LENGTH = 160
MAX_LISTING_ROW_COUNT = 30
MAX_LABEL_WORDS = 5
MIN_DETAIL_WORDS = 6  # A shorter first sentence is followed by the next, if that fits.
MAX_DETAIL_LENGTH = 120

ITEM_MARKER = re.compile(r"^(?:\[[xX]\] ?|\(?\d{1,2}[.)、] ?(?!\d)|0\d |[-+*•·→] )+")
UNFINISHED = re.compile(
    r"^\[ \]|\((?:planned|wip|todo|soon|in progress)\)|coming soon|开发中|计划中|即将", re.I
)
EMPTY_PHRASE = re.compile(
    r"(?:and |plus )?(?:(?:much|many|lots) )?more\b.{0,20}$|etc\b|更多|…|\.\.", re.I
)
FOOTNOTE = re.compile(r"\[\^?\w{1,3}\]| ?\((?:see|run|docs|more|details|read)\b[^()]*\)", re.I)
COMMAND_LINE = re.compile(
    r"(?:^| )--?[a-z]\S*.*(?:^| )--[a-z]|^[$>] |[{}]| ={2,3} |\w=\S|\(\w+, ?\w+="
)
# Opens with a call, an option or a typed parameter: "open(path)", "--force", "limit (int):".
API_ENTRY = re.compile(
    r"[\w.:]+\([^()]*\)(?:\W|$)|--?[a-z]|(?:GET|POST|PUT|PATCH|DELETE) /"
    r"|\w+:? \((?:optional|required|str|string|int|number|bool|boolean|default)\b"
)
OPTION = re.compile(r"--?[a-z]")
REFERENCE_COLUMN = re.compile(
    "flags?|options?|param(?:eter)?s?|arguments?|variable|endpoint|default|required|参数",
    re.I,
)
BENCHMARK_RESULT = re.compile(r"\d\.\d+%.+\d\.\d+%")
DISCLOSURE_LABEL = compile_phrases("expand, click, ^show, ^more", "展开, 点击")
LIMITATION = re.compile(
    r"does(?: not|n['’]t) (?:yet )?(?:include|support|have)|not yet supported"
    r"|\bis not an? [^,;:]+$",
    re.I,
)
CROSS_REFERENCE = re.compile(r"\b(?:the|listed|shown|described|see) (?:above|below)\b", re.I)
LESSON = re.compile(r"^(?:lesson|chapter|week|day|unit|module) \d|^第.{1,3}[章课周]", re.I)
# Capitals mark a step of an outline, unless every word can be an initialism, as in "REST API".
CAPITALIZED_LABEL = re.compile(r"^(?=[A-Z ]+:)[A-Z ]*\b(?:THE|THIS|IT|YOUR?|WHY|WHAT|HOW|STEP)\b")
REQUIREMENT = re.compile(r"^[\w.]+ \d[\d.]*\+?(?: or [\w. +]+)?\.?$|\([Pp]orts? \d+")
PRICE = re.compile(r"^[^:]*\b(?:free forever|forever free|free (?:trial|tier|plan))\b", re.I)
PROBLEM_LABEL = re.compile(r"^(?:the )?(?:problem|fix)(?::| is| for this)", re.I)
# Labels of a directory listing, a changelog, a list of questions and a list of pages.
FOREIGN_LABEL = re.compile(
    "^"
    + join_phrases(
        r"""[a-z][\w.-]*/[\w./-]*, \S+\.(?:md|txt|json|toml|ya?ml), v\d+\.\d\S*(?: \([^()]*\))?,
        .*\?, (?i:get(?:ting)? started|docs|documentation|changelog|faq)"""
    )
    + "(?::| [-–—]) "
)
REMARKS = (
    FOREIGN_LABEL,
    PROBLEM_LABEL,
    BENCHMARK_RESULT,
    LIMITATION,
    CROSS_REFERENCE,
    LESSON,
    CAPITALIZED_LABEL,
    REQUIREMENT,
    PRICE,
)
EDITION_LABEL = re.compile(
    r"(?:\S+ )?(?:cloud|local|self-host(?:ed|ing)|community|free|pro|enterprise|edition|plan):",
    re.I,
)
DANGLING_END = re.compile(r",? (?:and|or|including|such as):?$")
CHECK_MARK = re.compile(r"\s*(?:[✅✔✓☑]|:(?:white|heavy)_check_mark:)")
COMMAND_ARGUMENT = re.compile(r" \[[^\[\]]*\]")
DETAIL_COLUMN = compile_phrases(
    "description, details?, what, does, purpose, summary, covers, benefits?",
    "说明, 描述, 介绍, 内容, 説明, 설명, описание",
)


def get_first_sentences(text: str) -> str:
    opening, *others = split_sentences(text) or [""]
    for sentence in others:
        is_aside = NOTICE.search(sentence) or INSTRUCTION.search(sentence) or URL.search(sentence)
        if (
            is_aside
            or count_words(opening) >= MIN_DETAIL_WORDS
            or len(opening + sentence) > MAX_DETAIL_LENGTH
        ):
            break
        opening += sentence if opening.endswith("。") else f" {sentence}"
    return opening


def join_label(label: str, detail: str) -> str:
    if OPTION.match(label):
        return ""
    label = COMMAND_ARGUMENT.sub("", label).strip(EDGE_PUNCTUATION + ".。!")
    detail = get_first_sentences(detail.strip(EDGE_PUNCTUATION + ".。"))
    if not label or not detail or get_comparison_key(detail) == get_comparison_key(label):
        return label or detail
    return f"{label}：{detail}" if CJK_CHARACTER.search(label) else f"{label}: {detail}"


def describe_passage(passage: Passage) -> str:
    """Return "Title: first sentence" if a bold title opens `passage`, or its first sentence."""
    remainder = passage.text.removeprefix(passage.title)
    is_label = passage.title.endswith((".", ":", "：", "。")) or re.match(
        r" ?[-—–:：.→]+ ?| [A-Z]|$", remainder
    )
    if passage.title and is_label:
        label, text = passage.title, join_label(passage.title, remainder)
    else:
        label = text = get_first_sentences(passage.text)
    has_no_detail = get_comparison_key(label) == get_comparison_key(text)
    if (
        passage.children
        and has_no_detail
        and (label.endswith((":", "：")) or count_words(label) <= MAX_LABEL_WORDS)
    ):
        children = [child.title or child.text for child in passage.children[:MAX_LISTING_ROW_COUNT]]
        is_enumeration = all(count_words(child) <= MAX_LABEL_WORDS for child in children)
        detail = (
            ", ".join(child.rstrip(".:") for child in children)
            if is_enumeration
            else passage.children[0].text
        )
        return join_label(label, detail)
    return text


def describe_row(header: list[str], cells: list[Passage]) -> list[str]:
    """Read a table row as a label and its description, or as a grid of titled cards."""
    filled_cells = [cell for cell in cells if any(map(str.isalpha, cell.text))]
    if filled_cells and all(cell.title and cell.title != cell.text for cell in filled_cells):
        return [describe_passage(cell) for cell in filled_cells]
    if len(filled_cells) < 2:
        return []
    label, *others = filled_cells
    named_cells = [
        cell
        for name, cell in zip(header, cells, strict=False)
        if DETAIL_COLUMN.search(name) and cell in others
    ]
    if not named_cells and len(header) > 2:  # A comparison, or columns of unknown meaning.
        return []
    detail = named_cells[0] if named_cells else max(others, key=lambda cell: len(cell.text))
    if header and PROBLEM.search(header[0]):  # Only the solution is a feature.
        return [detail.text]
    if count_words(detail.text) < 3 or detail.is_mostly_code or detail.is_mostly_links:
        return [label.text] if ACTION_VERB.match(label.text) else []
    return [join_label(label.text, detail.text)]


def is_side_by_side(listing: Listing) -> bool:
    """Return whether a table's two columns are separate lists, not labels and their details."""
    if len(listing.header) != 2 or DETAIL_COLUMN.search(listing.header[1]):
        return False
    first_cells = [row[0] for row in listing.rows[:MAX_LISTING_ROW_COUNT] if row]
    sentence_count = sum(count_words(cell.text) > MAX_LABEL_WORDS for cell in first_cells)
    return sentence_count * 3 > len(first_cells) * 2 and not PROBLEM.search(listing.header[0])


def expand_group(item: Passage) -> list[Passage]:
    """Replace a bare label with its nested items, if each has a title and an explanation."""
    children = item.children[:MAX_LISTING_ROW_COUNT]
    is_group = count_words(item.text) <= MAX_LABEL_WORDS and all(
        child.title and count_words(child.text) > MIN_DETAIL_WORDS for child in children
    )
    return children if children and is_group else [item]


def find_checked_labels(rows: list[list[Passage]]) -> list[str]:
    """Read a comparison table. The column with the most check marks is taken as the project's."""
    columns = defaultdict(list)
    for row in rows:
        for index, cell in enumerate(row[1:]):
            if CHECK_MARK.match(cell.raw_text) and count_words(row[0].text) > 1:
                columns[index].append(row[0].text)
    return max(columns.values(), key=len, default=[])


def describe_listing(listing: Listing) -> list[str]:
    if listing.is_table_of_contents or any(map(REFERENCE_COLUMN.fullmatch, listing.header)):
        return []
    rows = listing.rows[:MAX_LISTING_ROW_COUNT]
    if is_side_by_side(listing):
        return [cell.text for cells in rows for cell in cells]
    if listing.is_table:
        texts = [text for cells in rows for text in describe_row(listing.header, cells)]
        return texts or find_checked_labels(rows)
    items = (member for (item,) in rows for member in expand_group(item))
    return [describe_passage(item) for item in items if not item.is_mostly_code]


def describe_titled_paragraphs(section: Section) -> list[str]:
    """Read paragraphs that open with a bold title as the items of a list."""
    paragraphs = [
        paragraph
        for paragraph in section.paragraphs[:MAX_LISTING_ROW_COUNT]
        if paragraph.title and paragraph.title != paragraph.text
    ]
    return [describe_passage(paragraph) for paragraph in paragraphs] if len(paragraphs) > 1 else []


def describe_heading(section: Section) -> str:
    """Return a sub-heading with the sentence that explains it, or alone if it is a phrase."""
    paragraphs = (
        paragraph for paragraph in section.paragraphs[:2] if not paragraph.is_mostly_links
    )
    detail = next((paragraph.text for paragraph in paragraphs), "")
    if count_words(detail) < 3 or get_first_sentences(detail).endswith((":", "：")):
        return section.title if count_words(section.title) >= 2 else ""
    return join_label(section.title, detail)


def describe_section(section: Section) -> list[str]:
    """Return the items of `section`, taken in turn from its lists and sub-headings."""
    groups = [
        format_items(describe_listing(listing))
        for listing in section.listings
        if not is_housekeeping(listing.caption)
    ]
    own_items = list(interleave(groups)) or format_items(describe_titled_paragraphs(section))
    subsection_groups = [
        describe_subsection(subsection)
        for subsection in section.subsections
        if subsection.level < SUMMARY_LEVEL or not own_items
        if not is_procedure(subsection.title)
    ]
    return own_items + list(interleave(subsection_groups))


def describe_subsection(section: Section) -> list[str]:
    """A single item under a sub-heading is a remark, and the heading says more."""
    items = describe_section(section)
    if section.level == SUMMARY_LEVEL and DISCLOSURE_LABEL.search(section.title):
        return items
    return items if len(items) > 1 else format_items([describe_heading(section)]) or items


def is_procedure(title: str) -> bool:
    """Only a short title counts: "Installation" is a procedure, "Zero-install previews" is not."""
    return count_words(title) <= 3 and bool(
        HOUSEKEEPING.search(title) or INSTALLATION.search(title)
    )


def interleave(groups: list[list[str]]) -> Iterator[str]:
    return filter(None, chain.from_iterable(zip_longest(*groups)))


def format_item(text: str) -> str:
    """Return `text` as a sentence, or "" if it is no finished capability of the project."""
    if UNFINISHED.search(text) or text.count(" · ") > 1:  # Dots separate captions and links.
        return ""
    text = FOOTNOTE.sub("", ITEM_MARKER.sub("", text))
    if EMPTY_PHRASE.match(text) or URL.search(text) or NOTICE.search(text):
        return ""
    if (
        API_ENTRY.match(text)
        or is_only_praise(text)
        or any(pattern.search(text) for pattern in REMARKS)
    ):
        return ""
    if INSTRUCTION.search(text) or COMMAND_LINE.search(text) or not any(map(str.isalpha, text)):
        return ""
    return fit_sentence(remove_filler(DANGLING_END.sub("", text)), MAX_ITEM_LENGTH)


def format_items(texts: Iterable[str]) -> list[str]:
    """Format `texts`, unless most of them name the editions or plans of the product."""
    items = [item for item in map(format_item, texts) if item]
    edition_count = sum(bool(EDITION_LABEL.match(item)) for item in items)
    return [] if edition_count > 1 and edition_count * 2 > len(items) else items


def collect_items(groups: Iterable[list[str]], min_count: int, max_count: int) -> list[str]:
    """Take distinct items from `groups`, best group first, until there are `min_count`."""
    items: dict[str, str] = {}
    for group in groups:
        for item in group:
            # A README can describe one labelled item twice, in a table and in a section.
            items.setdefault(get_comparison_key(item.partition(": ")[0]), item)
        if len(items) >= min_count:
            break
    return list(items.values())[:max_count]
