import pytest

from tests.analysis.helpers import analyze_facts, analyze_readme

STATEMENT = "A static site generator for recipe collections."


def summarize_description(description):
    return analyze_facts(description=description).summary


@pytest.mark.parametrize(
    "description",
    [
        "🚀 A static site generator for recipe collections ✨",
        ":rocket: A static site generator for recipe collections",
        "A **static** site `generator` for [recipe](https://example.com) <b>collections</b>",
        "  a static site generator\r\nfor   recipe collections  ",
    ],
)
def test_emoji_markup_and_stray_spaces_are_removed(description):
    assert summarize_description(description) == STATEMENT


@pytest.mark.parametrize(
    "prefix", ["Quill is", "Quill:", "QUILL -", "quill —", "Quill,", "Quill (beta) is", "This is"]
)
def test_leading_name_is_removed(prefix):
    description = f"{prefix} a static site generator for recipe collections"
    assert summarize_description(description) == STATEMENT


@pytest.mark.parametrize("label", ["Quill 2:", "Quill project -", "Quill for macOS and Linux:"])
def test_leading_name_is_removed_with_its_qualifier(label):
    assert summarize_description(f"{label} {STATEMENT}") == STATEMENT


@pytest.mark.parametrize("subject", ["Quill", "The Sample Quill SDK"])
def test_name_is_removed_before_a_verb(subject):
    assert (
        summarize_description(f"{subject} converts recipes to HTML") == "Converts recipes to HTML."
    )


@pytest.mark.parametrize(
    "suffix",
    [
        " https://example.com",
        "https://example.com/docs",
        " (see https://example.com)",
        ". Docs: www.example.com",
        ". Please star us!",
        " ⭐ Star if you find it useful",
        ". Feel free to contribute.",
        ". Install with pip install quill.",
        " (main repository)",
        ", report bugs at https://example.com",
    ],
)
def test_links_and_calls_to_action_are_removed(suffix):
    assert summarize_description(STATEMENT.rstrip(".") + suffix) == STATEMENT


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("A powerful image editor for Linux", "An image editor for Linux."),
        ("The ultimate, blazing-fast CSV parser", "CSV parser."),
        ("A beautiful, typed, and small editor", "A typed and small editor."),
        ("A text editor written with ❤️ in Lua", "A text editor written in Lua."),
        ("A simple, yet elegant, HTTP library", "A simple HTTP library."),
        ("A self-hosted and powerful wiki engine", "A self-hosted wiki engine."),
        ("Lightning-fast, on-device speech engine", "On-device speech engine."),
        ("A small yet powerful HTTP client", "A small HTTP client."),
        (
            "A web framework with expressive, elegant syntax",
            "A web framework with expressive syntax.",
        ),
    ],
)
def test_marketing_filler_is_removed_grammatically(description, expected):
    assert summarize_description(description) == expected


@pytest.mark.parametrize(
    "description",
    [
        "Best practices guide for Kotlin.",
        "Note taking app backed by SQLite.",
        "A donation and hiring platform for charities.",
        "A query language that is powerful and typed.",
        "A facade for the most popular logging tools.",
        "A model that achieves state-of-the-art results.",
        "iOS client for Node.js servers.",
    ],
)
def test_ordinary_uses_of_rule_words_are_kept(description):
    assert summarize_description(description) == description


@pytest.mark.parametrize(
    "description",
    [
        f"菜谱静态网站生成器。{STATEMENT}",
        f"{STATEMENT} 菜谱静态网站生成器",
        f"菜谱静态网站生成器 | {STATEMENT}",
        f"菜谱静态网站生成器 {STATEMENT}",
    ],
)
def test_english_half_of_bilingual_text_is_preferred(description):
    assert summarize_description(description) == STATEMENT


def test_text_without_english_keeps_its_language():
    assert summarize_description("Quill 是一个菜谱静态网站生成器") == "一个菜谱静态网站生成器。"


def test_long_sentence_is_cut_at_a_clause():
    clause = "A static site generator for recipe collections and weekly meal plans"
    assert summarize_description(f"{clause}, providing {'many useful things ' * 6}") == f"{clause}."


def test_long_clause_is_cut_between_words():
    summary = summarize_description("A generator of " + "illustrated " * 20)
    assert summary == "A generator of " + " ".join(["illustrated"] * 10) + "…"


@pytest.mark.parametrize("description", [None, "", "Quill", "Official Quill repository", "🎉"])
def test_missing_information_is_stated(description):
    analysis = analyze_facts(description=description)
    assert not analysis.has_summary
    assert "README has not been read yet" in analysis.summary


def test_empty_readme_is_not_reported_as_unread():
    assert analyze_readme("").summary == "Neither its description nor its README says what it does."


@pytest.mark.parametrize("description", [None, "Cooking, reimagined", "The only tool you need"])
def test_readme_replaces_a_missing_description_or_slogan(description):
    readme = """
        <h1 align="center"><img src="logo.png"> Quill</h1>

        [![CI](https://example.com/ci.svg)](https://example.com)

        English | [简体中文](README.zh.md) | [日本語](README.ja.md)

        > [!WARNING]
        > The build tool for version 1 is unsupported.

        Sponsored by Example, the hosting platform for everything.

        **Quill** is a static site generator
        for recipe collections.
    """
    assert analyze_readme(readme, description=description).summary == STATEMENT


def test_description_that_is_a_statement_outranks_the_readme():
    analysis = analyze_readme("Quill is a tool for cooks.", description=STATEMENT)
    assert analysis.summary == STATEMENT


def test_readme_statement_outranks_a_description_of_two_words():
    assert analyze_readme(STATEMENT, description="Recipe app").summary == STATEMENT


def test_unrecognized_first_paragraph_is_the_last_resort():
    analysis = analyze_readme("# Quill\n\nRecipes in, pages out.")
    assert analysis.summary == "Recipes in, pages out."


@pytest.mark.parametrize(
    ("filename", "text"),
    [
        (
            "README.rst",
            f"Quill\n=====\n\n.. image:: a.png\n\n.. note:: A tool moved.\n\n{STATEMENT}",
        ),
        ("README.html", f"<html><body><h1>Quill</h1>\n\n    <p>{STATEMENT}</p></body></html>"),
        ("README", f"\ufeffQUILL\r\n\r\n{STATEMENT}\r\n"),
    ],
)
def test_every_readme_format_is_read(filename, text):
    assert analyze_readme(text, filename).summary == STATEMENT


def test_restructuredtext_cannot_include_files(tmp_path):
    included_file = tmp_path / "included.txt"
    included_file.write_text(STATEMENT)
    assert not analyze_readme(f".. include:: {included_file}", "README.rst").has_summary
