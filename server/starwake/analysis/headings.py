"""What a README section is about, judged by its heading."""

import re
from collections.abc import Iterator

from starwake.analysis.patterns import compile_phrases
from starwake.analysis.readme import Readme, Section

FEATURES = compile_phrases(
    """features?, highlights, capabilit(?:y|ies), functionality, at a glance, benefits, advantages,
    what (?:\\S+ ){1,3}(?:does|do|makes|get|offers|provides|gives), ^objectives$,
    what (?:makes|sets) (?:\\S+ ){1,3}(?:different|special|unique|apart),
    what(?:'s|’s| is) (?:inside|included|in the box), funktionen, fonctionnalités, caract\\w+sticas,
    funcionalidades, funzionalità, tính năng, özellikler""",
    """功能, 特性, 特点, 特色, 亮点, 能力, 能做什么, 优势, 機能, 特徴, 特長, 기능, 특징, возможност,
    особенност""",
)
MOTIVATION = compile_phrases(
    "why, motivation, problems?, rationale, philosophy, goals?, principles, background",
    "为什么, 為什麼, 痛点, 背景, 初衷, 解决, なぜ, 왜, зачем, почему",
)
OVERVIEW = compile_phrases(
    "about, overview, intro, introduction, description, ^purpose$, what is, what's this, summary",
    "简介, 簡介, 介绍, 介紹, 概述, 是什么, 概要, とは, 소개, 개요, описание",
)
USE_CASES = compile_phrases(
    r"""use[ -]?cases?, scenarios, when (?:to|should \w+|would \w+) use,
    (?:use it|use this|used) for, what (?:you can|can you|can i) (?:build|make|create|ask),
    ^applications$, ways (?:people|teams) use, real[- ]world (?:examples|uses),
    casos de uso""",
    "场景, 場景, 用途, 用例, ユースケース, 활용, 사용 사례, сценари",
)
AUDIENCE = compile_phrases(
    r"""who(?:'s|’s| is)? (?:\S+ ){1,3}for, who should, is (?:\S+ ){1,2}(?:right )?for (?:you|me),
    audience, (?:ideal|perfect|great|useful|good) (?:for|when|if)""",
    "适合谁, 适合人群, 适用人群, 目标用户, 面向人群, 対象者, 対象ユーザー, 대상 사용자, для кого",
)
EXAMPLES = compile_phrases(
    "examples?, usage, recipes, try asking, (?:sample|example) prompts",
    "示例, 案例, 例子, 使用例, 예시, 예제, пример",
)
TUTORIAL = compile_phrases(
    "get(?:ting)? started, quick ?start, how to use, guides?, usage$, scenarios"
)
FIRST_STEPS = compile_phrases("get(?:ting)? started, quick ?start")
CATALOG = compile_phrases(
    "skills, tools, agents, plugins, commands, modules, components",
    "技能, 工具, 模块, スキル",
)
INSTALLATION = compile_phrases(
    """install\\w*, set ?up, get(?:ting)? started, quick ?start, download(?:s|ing)?,
    deploy(?:ment)?, get the app, how to (?:run|use), usage""",
    """安装, 安裝, 快速开始, 快速上手, 部署, 下载, 使用方法, 使用说明, インストール, 使い方, 설치,
    시작, установк""",
)
# Never a source of summaries, features or use cases, and neither are their subsections.
HOUSEKEEPING = compile_phrases(
    r"""contents, toc, index$, \w*install\w*, set ?up, prerequisites?, requirements?, dependencies,
    building, from source, compil\w+, downloads?, upgrad\w+, migrat\w+, configuration, options,
    environment variables, troubleshooting, faq, sponsor\w*, donat\w+, backers, partners?, funding,
    support(?: us| the| this|$), supported by, contribut\w+, development$, test(?:s|ing)$,
    ^api(?: overview| docs)?$, ^interface$, ^(?:methods|endpoints|properties|functions)$,
    codebase, directory (?:descriptions?|overview|tree), parameters, candidates, unsupported,
    deprecated, outside, (?:missing|removed|wanted|requested) features, in progress,
    ^alternatives$, licen[sc]\w+, citation, citing, credits?, acknowledg\w+, thanks?,
    community, contact, team$, authors?, maintainers?, star history, changelog, news,
    what['’]?s new, new in, ^updates?, notes?, notices?, q&a, status$, conduct, vulnerabilit\w+,
    inspired by, learning \w+$, release notes, roadmap, to-?do, planned, upcoming, future,
    coming soon, experimental, limitations?, known issues, non-goals, disclaimer, related,
    other projects, see also, resources, links, references?$, documentation$, recommendation,
    ^recommended \w+, (?:sister|similar) projects, prior art, (?:and|&) privacy$, ^telemetry$,
    (?:previous|recent|latest) (?:updates|releases|changes), (?:version|release) history,
    ^learn more$, ^more (?:on|about|info\w*),
    structure, layout, tech(?:nology)? stack, built with, benchmarks?, comparison, vs, requests?$,
    flags, pricing, (?:pro|premium|paid|enterprise|cloud) (?:features|edition|version|plan),
    for (?:enterprise|business)\w*, (?:when|is|does) not, not (?:for|a|to), something else""",
    """目录, 目錄, 安装, 安裝, 部署, 配置, 赞助, 贊助, 致谢, 鸣谢, 感谢, 贡献, 许可, 协议$, 更新,
    计划, 待办, 常见问题, 免责, 声明, 联系, 交流, 技术栈, 结构, 已知, 目次, インストール,
    ライセンス, 목차, 설치, 라이선스, 업데이트, установк""",
)

PROBLEM = compile_phrases(
    r"problems?, issues, pain, without, struggl\w+, before, traditional, existing", "痛点, 问题"
)
MECHANISM = compile_phrases(r"how (?:\S+ ){1,2}(?:works?|runs)", "工作原理, 仕組み")
COMPOUND_SEPARATOR = re.compile(r" (?:/|&|and) |[与和]")

EARLY_SECTION_COUNT = 8
MAX_MATCHING_SECTION_COUNT = 8
TAGLINE_MIN_LEVEL = 3


def is_housekeeping(title: str) -> bool:
    """A compound title such as "Features and roadmap" is not housekeeping."""
    return bool(HOUSEKEEPING.search(title)) and not any(
        FEATURES.search(part) and not HOUSEKEEPING.search(part)
        for part in COMPOUND_SEPARATOR.split(title)
    )


class Outline:
    """The sections of a README that describe the project."""

    def __init__(self, readme: Readme) -> None:
        preamble, *headed_sections = readme.sections
        top_sections = [
            section for section in headed_sections[:EARLY_SECTION_COUNT] if section.level == 1
        ]
        # The title can hold any word, because it is the project's name or tagline.
        self.title_section = next(iter(top_sections), None)
        self.sections = list(self.iterate_descendants(preamble))
        self.early_sections = readme.sections[:EARLY_SECTION_COUNT]
        taglines = [
            section for section in headed_sections[1:2] if section.level >= TAGLINE_MIN_LEVEL
        ]
        first_sections = [preamble, self.title_section, *headed_sections[:1], *taglines]
        self.opening_sections = [
            section
            for section in self.sections
            if OVERVIEW.search(section.title)
            or (section in first_sections and not INSTALLATION.search(section.title))
        ][:MAX_MATCHING_SECTION_COUNT]

    def iterate_descendants(self, root: Section) -> Iterator[Section]:
        """Yield `root` and its descendants in document order, without housekeeping."""
        yield root
        for section in root.subsections:
            is_title = section is self.title_section and bool(
                section.subsections or section.paragraphs
            )
            if is_title or not is_housekeeping(section.title):
                yield from self.iterate_descendants(section)

    def find_sections(self, heading: re.Pattern[str]) -> list[Section]:
        return [
            section
            for section in self.sections
            if heading.search(section.title) and not self.is_project_title(section)
        ][:MAX_MATCHING_SECTION_COUNT]

    def is_project_title(self, section: Section) -> bool:
        """Return whether `section` spans the document, as opposed to being one topic of many."""
        return (
            section is self.title_section
            and section.parent is not None
            and (
                section is section.parent.subsections[-1]
                or section is section.parent.subsections[0]
            )
        )

    def is_top_level(self, section: Section) -> bool:
        """Return whether `section` is about the whole project, and not one of its parts."""
        return section.parent in self.opening_sections

    def is_prominent(self, section: Section) -> bool:
        return self.is_top_level(section) or section in self.early_sections

    def is_within(self, section: Section, heading: re.Pattern[str]) -> bool:
        """Return whether `heading` matches the title of `section` or of an ancestor."""
        if section.parent is None or self.is_project_title(section):
            return False
        return bool(heading.search(section.title)) or self.is_within(section.parent, heading)
