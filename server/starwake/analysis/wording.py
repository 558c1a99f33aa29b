"""Classifies a sentence as a notice, a slogan or a statement, and removes marketing filler."""

import re

from starwake.analysis.patterns import compile_phrases, join_phrases
from starwake.analysis.text import count_words, normalize_spaces

NOT_AGENT_NOUN = (
    r"\w*(?:other|ever|power)|together|better|faster|smarter|after|under|super|developer"
)
NOT_AGENT_NOUN += r"|creator|author|maintainer|contributor|former|order|number|customer|beginner"
# Nouns that name a kind of project. The last expression covers "parser", "emulator" and the like.
PRODUCT_NOUN = compile_phrases(
    rf"""librar(?:y|ies), lib, frameworks?, \w*tools?, tooling, \w*kits?, toolchain, toolset,
    toolbox, apps?, applications?, platform, engine, servers?, client, sdks?, apis?, cli, tui, gui,
    ui, plug-?ins?, extensions?, add-?ons?, mods?, packages?, modules?, gem, crate, database,
    system, os, language, runtime, shell, terminal, proxy, gateway, agents?, assistant, \w*bot,
    models?, skills?, scripts?, utilit(?:y|ies), implementations?, bindings?, port, firmware,
    kernel, protocol, specification, standard, templates?, theme, dashboard, interface, frontend,
    backend, service, software, program, game, collection, list, course, curriculum, tutorials?,
    guides?, \w*book, roadmap, examples?, samples?, documentation, docs, dataset, benchmark, suite,
    components?, widget, integration, alternative, replacement, store, cache, index, queue, harness,
    pipeline, workspace, ide, cms, crm, erp, orm, vpn, wallet, daemon, distribution, environment,
    algorithms?, config(?:uration)?s?, dotfiles, icons?, fonts?, boilerplate, sandbox, panel,
    management, automation, actions?, workflows?, infrastructure, solution,
    \w+ilation, (?!{NOT_AGENT_NOUN})\w{{3,}}[eo]r""",
    """工具, 框架, 平台, 系统, 系統, 库, 应用, 软件, 客户端, 插件, 引擎, 助手, 模型, 教程, 器, 服务, 脚本,
    合集, 指南, ツール, アプリ, ライブラリ, 도구, 앱, 라이브러리""",
)
# Verbs that open a sentence about what the project does.
ACTION_VERB = re.compile(
    join_phrases(
        """access, add, allow, analy[sz]e, automate, back up, block, browse, build, capture, check,
        collect, compile, connect, control, convert, create, debug, deploy, detect, display,
        download, edit, enable, explore, export, extract, find, fine-tune, generate, give, help,
        host, import, inspect, integrate, keep, learn, let, manage, mirror, monitor, orchestrate,
        organi[sz]e, parse, play, provide, read, record, remove, render, run, scan, scrape, search,
        send, serve, share, show, store, stream, sync, test, track, train, transfer, translate,
        turn, use, view, visuali[sz]e, watch, write"""
    )
    + r"(?:e?s)? ",
    re.I,
)
PURPOSE = re.compile(
    r"\w (?:for|in|with) (?:\w+ ){0,2}(?:[A-Z.]|[a-z]+[A-Z])"
)  # "Icons for Neovim"
# Calls to action, pointers and housekeeping: nothing about what the project does.
NOTICE = compile_phrases(
    r"""please, star (?:us|it|this|the repo), (?:give|leave|drop) (?:\w+ ){1,2}star, follow (?:us|me),
    join (?:us|our|the), sponsor(?:s|ed|ship)?, donat\w+, hiring, contributions? (?:are )?welcome,
    (?:prs?|pull requests?) (?:are )?(?:welcome|accepted|ignored), help us, (?:has |have |was )?moved (?:to|here),
    no longer (?:\w+ )?(?:maintained|developed|supported), mirror only, (?:is|been) (?:now )?(?:archived|deprecated),
    (?:official|main|canonical) (?:repo|repository|source) is, only official, licensed under,
    (?:report|file|submit|log) (?:\w+ )?(?:issues|bugs) (?:at|to|on|in|here), for more (?:info\w*|details),
    (?:learn|read|find out) more, click here, this readme, copyright, thanks? (?:to|you),
    trusted by, backed by, not affiliated, waitlist, (?:is|are) now (?:available|live|out), \d+% off""",
    r"""^(?:see|visit|check out|refer|try|sign up|contact|note|warning|important|news|new:|update:)\b,
    ^(?:docs?|documentation|website|homepage|demo|discord|telegram|download)s?(?: here| at)?\W*$,
    ^(?:pronounced|formerly|previously|maintained by|supported by|made with|created by|developed by)\b,
    ^\W*(?:\w+ )?20\d\d\b\S*:, 欢迎(?!来到), 歡迎, 赞助, 交流群, 加群, [Qq]群, 公众号, 官网, 求\s?star, 点个,
    停止维护, 仅供学习, 免责""",
)
# Steps to install or configure the project.
INSTRUCTION = compile_phrases(
    r"""(?:pip|npm|pnpm|yarn|brew|cargo|go|apt|winget|gem|uv) (?:install|add|i|get), git clone, npx,
    docker (?:run|pull), make sure, (?:follow|see) (?:the|these|our), the following, to get started""",
    r"""^(?:install|clone|cd|(?:path|option|method) \w:|sign in|log in|restart|requires?|step \d)\b(?![-:]), ^to (?:install|use|run),
    ^download (?:the|it|from)\b""",
)
SLOGAN = compile_phrases(
    """you(?:'ll| will)? (?:ever )?need, you (?:like|love|deserve), your dreams, re-?imagin\\w+,
    re-?invented, redefined, done right, made (?:simple|easy), simplified, just works, that works,
    for (?:everyone|humans|the rest of us), the future of, speed of thought, your way,
    make it yours, say (?:goodbye|hello), welcome to, superpowers, nothing you, why""",
    r"[?？]$, 集大成",
)
# Words that say only that this is a repository.
GENERIC_WORDS = compile_phrases(
    """the, an?, of, for, and, this, is, my, official, main, public, new, open, source, opensource,
    code, git, github, repo, repository, monorepo, project, mirror, read-only, home, development,
    core, apache, version, free, community, edition""",
    "官方, 仓库, 开源, 项目",
)

FILLER = join_phrases(
    r"""(?:blazing(?:ly)?|lightning|insanely|ridiculously|incredibly|ultra|super)[ -]?(?:fast|quick),
    (?:world|best|first)[ -](?:in-)?class(?= (?!support|citizen)), industry[ -]leading, next[ -]gen(?:eration)?,
    cutting[ -]edge, state[ -]of[ -]the[ -]art, battle[ -]tested(?! by| at| in), feature[ -](?:rich|packed),
    (?:production|enterprise|industrial)[ -](?:grade|ready), brand[ -]new, game[ -]changing,
    award[ -]winning, one and only, world['’]s (?:most \w+|first|best|\w+est|leading), \#1, no\. ?1,
    most (?:popular|powerful|advanced|loved|complete|intelligent|comprehensive), powerful, ultimate,
    revolutionary, amazing, incredible, stunning, gorgeous, beautiful, elegant, delightful, sleek,
    premier, definitive, leading(?! to| zero), seamless, effortless, supercharged, groundbreaking,
    best(?![ -](?:practi|of|for|way|effort|match))"""
)
FILLER_ADVERB = re.compile(
    r" (?:seamlessly|effortlessly|beautifully|with ease)\b(?! and)"
    r"|^(?:seamlessly|effortlessly) (?!and)",
    re.I,
)
# Filler counts only before a noun or another adjective: "is powerful" would lose its predicate.
LEADING_FILLER = re.compile(
    rf"(?<![\w#/-])(?P<article>(?:an?|the) )?(?:(?:very|most|more|extremely|truly) )?{FILLER}"
    r"(?:,? (?:and|yet|but|&)|,)? (?=(?P<next>[\w.]+))",
    re.I,
)
COORDINATED_FILLER = re.compile(
    rf"^(?P<head>(?:(?:an?|the) )?[\w-]+(?:, [\w-]+)*),? (?:and|yet|but|&) {FILLER},?(?= \w)", re.I
)
FUNCTION_WORD = re.compile(
    r"(?:and|or|for|to|in|on|with|of|by|as|at|than|that|when|it|enough|way|is|are)$", re.I
)
COPULA_END = re.compile(r"\b(?:is|are|be|it|them|and|yet|but|more|as|so) $", re.I)
CHINESE_FILLER = re.compile(
    r"(?:功能)?(?:最强大?|强大|极致|优雅|革命性|下一代|新一代|业界领先|全网最[全强])(?:的|、|且)"
)
MIN_STATEMENT_WORDS = 7


def choose_article(word: str) -> str:
    if word[:2].isupper():  # An initialism is read letter by letter.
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
    text = CHINESE_FILLER.sub("", FILLER_ADVERB.sub("", text))
    text = COORDINATED_FILLER.sub(r"\g<head>", text)
    for _ in range(3):  # Each pass removes one of several adjacent adjectives.
        text, replacement_count = LEADING_FILLER.subn(replace_filler, text)
        if not replacement_count:
            break
    return normalize_spaces(text)


def count_filler(text: str) -> int:
    return len(LEADING_FILLER.findall(text))


def is_notice(sentence: str) -> bool:
    return NOTICE.search(sentence) is not None


def count_specific_words(sentence: str, name_words: frozenset[str]) -> int:
    """Count the words that are neither generic nor part of the repository's own name."""
    words = re.split(r"[\W_]+", GENERIC_WORDS.sub(" ", sentence).casefold())
    return count_words(" ".join(word for word in words if word not in name_words))


def is_statement(sentence: str, name_words: frozenset[str]) -> bool:
    """Return whether `sentence` says what kind of thing the project is, or what it does."""
    if sentence.endswith(("?", "？")) or not count_specific_words(sentence, name_words):
        return False
    word_count = count_specific_words(sentence, frozenset())
    is_slogan = SLOGAN.search(sentence)
    if PRODUCT_NOUN.search(sentence):
        return word_count >= (MIN_STATEMENT_WORDS if is_slogan else 2)
    if is_slogan:
        return False
    if ACTION_VERB.match(sentence) or PURPOSE.search(sentence):
        return word_count >= 3
    return word_count >= MIN_STATEMENT_WORDS
