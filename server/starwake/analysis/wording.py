"""Classifies a sentence as a notice, a slogan, an instruction or a statement."""

import re

from starwake.analysis.patterns import compile_phrases, join_phrases
from starwake.analysis.text import CJK_CHARACTER, WORD, count_words, is_latin_script

NOT_AGENT_NOUN = join_phrases(
    r"""[a-z]*(?:other|ever|power), together, better, faster, smarter, after, under, super, former,
    developer, creator, author, maintainer, contributor, customer, beginner, order, number,
    consider, deliver, discover, remember, gather, offer, easier, cheaper, simpler, safer, rather,
    whether, either, major, superior"""
)
# Nouns that name a kind of project. The last expression covers "parser", "emulator" and the like.
PRODUCT_NOUN = compile_phrases(
    rf"""librar(?:y|ies), lib, frameworks?, [a-z]*tools?, tooling, [a-z]*kits?, toolchain, toolset,
    toolbox, apps?, applications?, (?<!cross-)platform,
    engine, servers?, client, sdks?, apis?, cli, tui, gui,
    ui, plug-?ins?, extensions?, add-?ons?, mods?, packages?, modules?, gem, crate, database,
    system, os, language, runtime, shell, terminal, proxy, gateway, agents?, assistant, [a-z]*bot,
    models?, skills?, scripts?, utilit(?:y|ies), implementations?, bindings?, port, firmware,
    kernel, protocol, specification, standard, templates?, theme, dashboard, interface, frontend,
    backend, service, software, program, game, collection, list, course, curriculum, tutorials?,
    guides?, [a-z]*book, roadmap, examples?, samples?, documentation, docs, dataset, benchmark,
    suite, components?, widget, integration, alternative, replacement, store, cache, index, queue,
    harness, pipeline, workspace, ide, cms, crm, erp, orm, vpn, wallet, daemon, distribution,
    environment, algorithms?, config(?:uration)?s?, dotfiles, icons?, fonts?, boilerplate, sandbox,
    panel, management, automation, actions?, workflows?, infrastructure, solution, [a-z]+ilation,
    wiki, notepad, marketplace, keyboard, control plane, (?:help|support) ?desk,
    (?!{NOT_AGENT_NOUN}\b)[a-z]{{3,}}[eo]r""",
    """工具, 框架, 平台, 系统, 系統, 库, 应用, 软件, 客户端, 插件, 引擎, 助手, 模型, 教程, 器, 服务,
    脚本, 合集, 指南, ツール, アプリ, ライブラリ, 도구, 앱, 라이브러리""",
)
# Verbs that open a sentence about what the project does.
ACTION_VERB = re.compile(
    join_phrases(
        """access, add, allow, analy[sz]e, automate, back up, block, browse, build, capture, chat,
        check, collect, compile, compress, connect, control, convert, create, debug, deploy, detect,
        display, download, edit, enable, explore, export, extract, fetch, find, fine-tune,
        format, generate, give, help, host, implement, import, inspect, integrate, keep, learn,
        let, list, manage, measure, mirror, monitor, orchestrate, organi[sz]e, parse, play,
        print, provide, push, read, record, remove, render, return, run, scan, scrape, search,
        send, serve, share, show, store, stream, summari[sz]e, sync, test, track, train,
        annotate, audit, clean up, compare, crawl, draw, encrypt, explain, filter, fix, investigate,
        merge, plan, query, refactor, research, resize, review, schedule, validate,
        transfer, transform, translate, turn, use, view, visuali[sz]e, watch, write"""
    )
    + r"(?:e?s)?,? ",
    re.I,
)
# A caption that opens with one of these is about operating the project, not about its purpose.
OPERATING_VERB = compile_phrases(
    """us(?:e|ing), run(?:ning)?, add(?:ing)?, import, enabl(?:e|ing), build(?:ing)?, test(?:ing)?,
    check, keep, provide, help, creat(?:e|ing), connect, [gs]etting, updating, starting, working,
    booting, restoring, migrating""",
)
NOT_A_TASK = compile_phrases(
    "is, are, will, this, demo, things, test app, mappings, shortcuts, ^watch"
)
GERUND_PHRASE = re.compile(
    r"(?!\w*thing|[Ee]xisting|During)\w{3,}ing \w|[\w-]+ \w{3,}ing(?: \(|\.?$)"
)
# A phrase that names a technology, as in "Icons for Neovim".
PURPOSE = re.compile(r"\w (?:for|in|with) (?:\w+ ){0,2}(?:[A-Z.]|[a-z]+[A-Z])")
# Calls to action, pointers and housekeeping: nothing about what the project does.
NOTICE = compile_phrases(
    r"""please, star (?:us|it|this|the repo), (?:give|leave|drop) (?:\w+ ){1,2}star,
    follow (?:us|me), join (?:us|our|the), sponsored by, (?:a|our) sponsors?, ^sponsor,
    sponsor(?:ing)? (?:us|me|this|the), donate (?:to us|via|here), donations are, we.{1,2}re hiring,
    contributions? (?:are )?welcome, (?:prs?|pull requests?) (?:are )?(?:welcome|accepted|ignored),
    help us, (?:has |have |was )?moved (?:to|here),
    no longer (?:\w+ )?(?:maintained|developed|supported), mirror only,
    (?:is|been) (?:now )?(?:archived|deprecated),
    (?:official|main|canonical) (?:repo|repository|source) is, only official, licensed under,
    (?:report|file|submit|log) (?:\w+ )?(?:issues|bugs) (?:at|to|on|in|here),
    for more (?:info\w*|details), (?:learn|read|find out) more, click here, this readme,
    copyright (?:\(c|\d+), (?:is|are) (?:also )?available (?:from|at), ^thanks?, ^trusted by,
    ^backed by, not affiliated, the waitlist, (?:is|are) now (?:available|live|out), \d+% off""",
    r"""^see(?::| (?!\w+ your)), ^feel free,
    ^(?:visit|check out|refer|try|sign up|contact (?:us|me))\b,
    ^(?:note|warning|important|news|new|updates?|contact) ?[:!],
    ^(?:docs?|documentation|website|homepage|demo|discord|telegram|download)s?(?: here| at)?\W*$,
    ^(?:pronounced|formerly|previously|made with|(?:maintained|supported|created|developed) by)\b,
    ^\W*(?:\w+ )?20\d\d\b\S*:, 欢迎(?!来到), 歡迎, 赞助, 交流群, 加群, [Qq]群, 官网,
    (?:关注|同名|作者).{0,6}公众号, 公众号\s?[:：「【],
    求\s?star, 点个, 停止维护, 仅供学习, 免责, ^注意[:：], 禁止.{0,4}商[业用], ^请(?:不要|勿),
    ^(?:\S+ ){1,3}is (?:\w+ and )?(?:maintained|developed) by\b""",
)
# Steps to install or configure the project.
INSTRUCTION = compile_phrases(
    r"""(?:pip|npm|pnpm|yarn|brew|cargo|go|apt|winget|gem|uv) (?:install|add|i|get|test|run \w+$),
    git clone, npx, curl -\w+, docker (?:run|pull), make sure, installation is,
    (?:follow|see) (?:the|these|our), the following, to get started""",
    r"""^(?:install|clone|cd|sign in|log in|restart|requires?|step \d)\b(?![-:,]),
    ^to (?:install|use|run), ^(?:path|option|method) \w:, ^download (?:the|it|from)\b,
    ^get (?:it (?:on|from)|the (?:\w+ )?(?:app|extension))\b""",
)
SLOGAN = compile_phrases(
    r"""you(?:'ll| will)? (?:ever )?need, you (?:like|love|deserve), your dreams,
    re-?imagin(?:ed|ation), re-?invented, redefined, done right, made (?:simple|easy), simplified,
    just works, that works(?! (?:with|on|in|out|offline|across)\b),
    for (?:everyone|humans|the rest of us), the future of, speed of thought,
    your way, make it yours, ^own it, ^stop \w+ing, say (?:goodbye|hello), welcome to, superpowers,
    nothing you, why""",
    r"[?？]$, 集大成",
)
# A whole sentence that promises a benefit. Any product noun in it is the reader's, or a boast.
PROMISE = re.compile(
    join_phrases(
        r"""(?:supercharge|turbocharge|unleash|elevate|level up|towards?)\b,
        giv(?:es?|ing) (?:\S+ ){1,4}(?:eyes|ears|hands|wings|a (?:brain|soul))\b,
        (?:(?:\S+ ){1,4}(?:to|that) )?mak(?:es?|ing) (?:your|you) (?:\S+ ){0,3}
            ?(?:smarter|better|great|awesome|shine|fun|happy|magical)\W*$,
        your (?:own|next|new|favou?rite)(?: \S+){1,3}$, (?:less|fewer) \w+\W+more \w+\W*$,
        (?:never )?stop \w+ing\W*$, you (?:will )?(?:like|love) \S+$,
        the (?:only|last) (?:\S+ ){1,3}you(?:\S+| will)? (?:ever )?need\W*$"""
    )
    + "[^:—–]*$",
    re.I,
)
# The authors talking about themselves.
FIRST_PERSON_OPENING = re.compile(r"(?:(?:[Bb]efore|[Ww]hen|[Aa]fter) )?(?:I|[Ww]e) ")
# After the first sentence: an aside, a credit, a comparison, a version, a chant ("Try it"), or
# what is left of a link.
REMARK = re.compile(
    r"(?:if|we|i|not|as \w+ (?:to \w+ )?as|and it|(?:built |made |written )?by|v?\d+\.\d+\.\d+)\b"
    r"|\w+ it(?: \w+){0,2}\W*$|your \w+, |it['’]s \w+\W*$|(?:\w+ ){1,3}(?:at|by)\W*$",
    re.I,
)
# A sentence of only these words states no fact.
EVALUATIVE_WORDS = frozenset(
    WORD.findall(
        """simple easy fast quick lean light lightweight clean modern powerful beautiful elegant
        flexible reliable friendly user use to yet but very just forever fun smart intuitive"""
    )
)
# Words that say only that this is a repository.
GENERIC_WORDS = frozenset(
    WORD.findall(
        """the a an of for and this is my official main public new open source opensource code git
        github repo repository monorepo project mirror home development core apache version free
        community edition"""
    )
)
GENERIC_PHRASE = re.compile("read-only|官方|仓库|开源|项目")

ARTICLE = re.compile(r"(?:an?|the|your) ", re.I)
SUBORDINATE_OPENING = re.compile(
    r"(?:if|on|when|as|after|since|while|for|we|i|our|you|available) ", re.I
)
MAX_MODIFIER_WORDS = 8
MAX_TAGLINE_WORDS = 7
MAX_COMPARISON_WORDS = 7
MIN_STATEMENT_WORDS = 7


def is_notice(sentence: str) -> bool:
    return NOTICE.search(sentence) is not None


def get_specific_words(text: str) -> set[str]:
    return set(WORD.findall(text.casefold())) - GENERIC_WORDS


def is_only_praise(sentence: str) -> bool:
    words = get_specific_words(sentence)
    return bool(words) and words <= EVALUATIVE_WORDS and sentence.isascii()


def is_empty_claim(sentence: str) -> bool:
    """Return whether `sentence` is only a promise, or the authors' talk that names no product."""
    is_talk = FIRST_PERSON_OPENING.match(sentence) and not PRODUCT_NOUN.search(sentence)
    return bool(is_talk or PROMISE.match(sentence))


def is_slogan(sentence: str) -> bool:
    return bool(PROMISE.match(sentence) or SLOGAN.search(sentence))


def is_tagline(sentence: str) -> bool:
    """Return whether `sentence` is a few words that do not name the kind of project."""
    names_kind = PRODUCT_NOUN.search(sentence) and not sentence.startswith("Your ")
    return not names_kind and count_words(sentence) <= MAX_TAGLINE_WORDS


def is_only_comparison(sentence: str) -> bool:
    """Return whether `sentence` explains the project only to those who know another product."""
    nouns = {noun.casefold() for noun in PRODUCT_NOUN.findall(sentence)}
    return nouns == {"alternative"} and len(sentence.split()) <= MAX_COMPARISON_WORDS


def adds_information(sentence: str) -> bool:
    """Return whether `sentence` is worth appending to the first sentence of a summary."""
    is_aside = REMARK.match(sentence) or INSTRUCTION.search(sentence)
    return not (is_aside or is_slogan(sentence) or is_only_praise(sentence))


def count_specific_words(sentence: str, name_words: frozenset[str]) -> int:
    """Count the words that are neither generic nor part of the repository's own name."""
    text = GENERIC_PHRASE.sub(" ", sentence.casefold())
    words = [word for word in WORD.findall(text) if word not in GENERIC_WORDS]
    cjk_text = "".join(CJK_CHARACTER.findall(text))
    return sum(word not in name_words for word in words) + count_words(cjk_text)


def is_task(caption: str) -> bool:
    """Return whether `caption` names a task, as "Export to PDF" and "Rate limiting" do."""
    is_verb_phrase = ACTION_VERB.match(caption) or GERUND_PHRASE.match(caption)
    return (
        bool(is_verb_phrase)
        and not OPERATING_VERB.match(caption)
        and not NOT_A_TASK.search(caption)
    )


def is_noun_phrase(sentence: str) -> bool:
    """Return whether `sentence` opens by naming a kind of project, as in "A tiny CSV parser…"."""
    noun = PRODUCT_NOUN.search(sentence)
    if not noun or SUBORDINATE_OPENING.match(sentence):
        return False
    modifier_count = count_words(sentence[: noun.start()])
    return modifier_count <= MAX_MODIFIER_WORDS or not is_latin_script(sentence)


def is_statement(sentence: str, name_words: frozenset[str]) -> bool:
    """Return whether `sentence` says what kind of thing the project is, or what it does."""
    if sentence.endswith(("?", "？")) or not count_specific_words(sentence, name_words):
        return False
    if is_empty_claim(sentence):
        return False
    word_count = count_specific_words(sentence, frozenset())
    has_slogan = SLOGAN.search(sentence)
    if PRODUCT_NOUN.search(sentence):
        return word_count >= (MIN_STATEMENT_WORDS if has_slogan else 2)
    if has_slogan:
        return False
    if ACTION_VERB.match(sentence) or PURPOSE.search(sentence):
        return word_count >= 3
    return word_count >= MIN_STATEMENT_WORDS
