"""The outline of a README: its sections with their paragraphs, lists and tables."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cached_property

from lxml.html import HtmlElement

from starwake.analysis.markup import render_readme
from starwake.analysis.text import clean_text, count_words, split_sentences

HEADING_LEVELS = {f"h{level}": level for level in range(1, 7)}
SUMMARY_LEVEL = 7  # The <summary> of a collapsed block heads it, below every real heading.
LIST_TAGS = frozenset({"ul", "ol"})
BOLD_TAGS = frozenset({"b", "strong"})
IGNORED_TAGS = frozenset({"script", "style", "svg", "del", "s", "head", "title"})
INLINE_TAGS = BOLD_TAGS | frozenset(
    {"a", "abbr", "br", "cite", "code", "em", "font", "i", "img", "ins", "kbd", "mark", "picture"}
    | {"samp", "small", "source", "span", "sub", "sup", "tt", "u"}
)
MAX_SECTION_COUNT = 300
MAX_PASSAGE_LENGTH = 1000
MAX_TITLE_OFFSET = 100  # Room for indentation, a number or an emoji before a bold title.
MAX_CAPTION_LENGTH = 70
MAX_TITLE_WORDS = 12


@dataclass
class Passage:
    """A paragraph, list item or table cell. Cleaning is deferred, because few are ever read."""

    raw_text: str = ""
    raw_title: str = ""  # Bold text that opens the passage.
    link_length: int = 0
    anchor_length: int = 0  # The part of `link_length` that points into the README itself.
    code_length: int = 0
    opens_with_code: bool = False
    children: list["Passage"] = field(default_factory=list)

    @cached_property
    def text(self) -> str:
        return clean_text(self.raw_text[:MAX_PASSAGE_LENGTH])

    @cached_property
    def title(self) -> str:
        title = clean_text(self.raw_title[:MAX_PASSAGE_LENGTH])
        is_title = self.text.startswith(title) and count_words(title) <= MAX_TITLE_WORDS
        return title if is_title else ""

    @property
    def is_mostly_links(self) -> bool:
        return self.link_length > 0.6 * len(self.text)

    @property
    def is_mostly_code(self) -> bool:
        return self.code_length > 0.5 * len(self.text)


@dataclass
class Listing:
    """A list or a table. A list has one passage a row and no header."""

    preceding_paragraph: Passage
    rows: list[list[Passage]]
    header: list[str] = field(default_factory=list)
    is_ordered: bool = False
    is_table: bool = False

    @cached_property
    def introduction(self) -> str:
        """The sentence that precedes the listing."""
        return "".join(split_sentences(self.preceding_paragraph.text)[-1:])

    @cached_property
    def caption(self) -> str:
        """The end of the introduction, if it leads into the listing."""
        is_lead_in = self.introduction.endswith((":", "：")) or count_words(self.introduction) <= 5
        return self.introduction[-MAX_CAPTION_LENGTH:] if is_lead_in else ""

    @property
    def is_quotations(self) -> bool:
        """Quoted items are example prompts or testimonials."""
        return not self.is_table and all(row[0].text.startswith(tuple('"“「')) for row in self.rows)

    @property
    def is_reference(self) -> bool:
        """Most rows open with an identifier or a command."""
        first_cells = [row[0] for row in self.rows[:10] if row]
        return sum(cell.opens_with_code for cell in first_cells) * 2 > len(first_cells)

    @property
    def is_table_of_contents(self) -> bool:
        items = [row[-1] for row in self.rows[:10] if row]
        return sum(item.anchor_length > 0.8 * len(item.text) for item in items) * 2 > len(items)


@dataclass(eq=False)
class Section:
    title: str
    level: int
    parent: "Section | None" = field(default=None, repr=False)
    subsections: list["Section"] = field(default_factory=list)
    paragraphs: list[Passage] = field(default_factory=list)
    listings: list[Listing] = field(default_factory=list)
    code_blocks: list[str] = field(default_factory=list)


@dataclass
class Readme:
    """`sections` is in document order. The first holds whatever precedes the first heading."""

    sections: list[Section]
    image_urls: list[str] = field(default_factory=list)
    link_urls: list[str] = field(default_factory=list)
    text: str = ""


def append_element(passage: Passage, element: HtmlElement) -> None:
    """Add the text of `element` to `passage`. Items of nested lists become its children."""
    if element.tag in LIST_TAGS:
        passage.children += [read_passage(item) for item in element.iterchildren("li")]
        return
    if element.tag in IGNORED_TAGS or element.tag in {"pre", "table"}:
        return
    start_index = len(passage.raw_text)
    passage.raw_text += element.text or ""
    for child in element:
        append_element(passage, child)
        passage.raw_text += child.tail or ""
    added_text = passage.raw_text[start_index:]
    is_opening = start_index <= MAX_TITLE_OFFSET and not any(
        map(str.isalpha, passage.raw_text[:start_index])
    )
    if element.tag == "a":
        passage.link_length += len(added_text.strip())
        if element.get("href", "").startswith("#"):
            passage.anchor_length += len(added_text.strip())
    elif element.tag == "code":
        passage.code_length += len(added_text)
        passage.opens_with_code |= is_opening
    elif element.tag == "br" or element.tag not in INLINE_TAGS:
        passage.raw_text += " "
    if is_opening and (element.tag in BOLD_TAGS or element.tag in HEADING_LEVELS):
        passage.raw_title = added_text


def read_passage(element: HtmlElement) -> Passage:
    passage = Passage()
    append_element(passage, element)
    return passage


def iterate_blocks(container: HtmlElement) -> Iterator[HtmlElement | Passage]:
    """Yield headings, lists, tables and code as elements, and each inline run as a passage."""
    passage = Passage(container.text or "")
    for child in container:
        if child.tag in INLINE_TAGS:
            append_element(passage, child)
        elif child.tag not in IGNORED_TAGS and not is_alert(child):
            yield passage
            passage = Passage()
            if is_leaf_block(child):
                yield child
            else:
                yield from iterate_blocks(child)
        passage.raw_text += child.tail or ""
    yield passage


def is_alert(element: HtmlElement) -> bool:
    """Return whether `element` is a "[!NOTE]" block or a reStructuredText admonition."""
    if element.tag == "blockquote":
        return bool(element.findtext("p", "").startswith("[!"))
    return bool(element.tag == "aside")


def is_leaf_block(element: HtmlElement) -> bool:
    if element.tag == "table":  # A table that holds headings or lists is page layout.
        return next(element.iter(*HEADING_LEVELS, *LIST_TAGS), None) is None
    return element.tag in {*HEADING_LEVELS, *LIST_TAGS, "pre", "summary"}


def read_listing(element: HtmlElement, introduction: Passage) -> Listing:
    if element.tag in LIST_TAGS:
        rows = [[read_passage(item)] for item in element.iterchildren("li")]
        return Listing(introduction, rows, is_ordered=element.tag == "ol")
    listing = Listing(introduction, [], is_table=True)
    for row in element.iter("tr"):
        cells = [read_passage(cell) for cell in row.iterchildren("td", "th")]
        if row.find("td") is not None:
            listing.rows.append(cells)
        elif not listing.header:
            listing.header = [cell.text for cell in cells]
    return listing


def open_section(sections: list[Section], heading: Passage, level: int) -> None:
    parent = sections[-1]
    while parent.parent and parent.level >= level:
        parent = parent.parent
    section = Section(heading.text, level, parent)
    # The <summary> of a collapsed block can hold a bold title and then its explanation.
    if heading.title and count_words(heading.text) > MAX_TITLE_WORDS:
        section.title = heading.title
        section.paragraphs.append(Passage(heading.text.removeprefix(heading.title)))
    parent.subsections.append(section)
    sections.append(section)


def parse_readme(filename: str | None, text: str | None) -> Readme:
    sections = [Section("", 0)]
    root = render_readme(filename, text) if text else None
    if root is None:
        return Readme(sections)
    introduction = Passage()
    for block in iterate_blocks(root):
        if len(sections) > MAX_SECTION_COUNT:
            break
        if isinstance(block, Passage):
            if block.raw_text.strip():
                sections[-1].paragraphs.append(block)
                introduction = block
            continue
        if block.tag == "pre":
            sections[-1].code_blocks.append(block.text_content())
        elif block.tag in HEADING_LEVELS or block.tag == "summary":
            level = HEADING_LEVELS.get(block.tag, SUMMARY_LEVEL)
            open_section(sections, read_passage(block), level)
        else:
            sections[-1].listings.append(read_listing(block, introduction))
        introduction = Passage()
    return Readme(
        sections,
        image_urls=[image.get("src", "") for image in root.iter("img", "video")],
        link_urls=[link.get("href", "") for link in root.iter("a")],
        text=root.text_content(),
    )
