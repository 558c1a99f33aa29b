import pytest

from tests.analysis.helpers import analyze_facts, analyze_readme
from tests.analysis.test_summary import STATEMENT, summarize_description

PROMISES = [
    "The cooking infrastructure to make your kitchen smarter.",
    "Give your coding agent a brain for the whole cookbook.",
    "Supercharge your kitchen workflow in Emacs.",
    "Your next recipe manager.",
    "The last recipe manager you'll ever need.",
]
HEAD = "A static site generator for recipe collections, meal plans and shopping lists"


@pytest.mark.parametrize("promise", PROMISES)
def test_promise_gives_way_to_the_next_sentence(promise):
    assert summarize_description(f"{promise} {STATEMENT}") == STATEMENT


@pytest.mark.parametrize("promise", PROMISES)
def test_promise_gives_way_to_the_readme(promise):
    readme = f"# Quill\n\n{promise}\n\n{STATEMENT}"
    assert analyze_readme(readme, description=promise).summary == STATEMENT


@pytest.mark.parametrize("description", [PROMISES[0], "We all cook together"])
def test_promise_or_talk_alone_is_no_summary(description):
    assert not analyze_facts(description=description).has_summary


@pytest.mark.parametrize(
    "description", ["A recipe manager of", "A recipe manager in the [kitchen]"]
)
def test_dangling_words_at_the_end_are_removed(description):
    assert summarize_description(description) == "A recipe manager."


def test_statement_is_found_after_the_opening_sentence_of_a_paragraph():
    readme = "# Quill\n\nBegan as a hobby. Today it converts recipes to HTML."
    assert analyze_readme(readme).summary == "Converts recipes to HTML."


@pytest.mark.parametrize(
    "remark",
    [
        "As simple as toast.",
        "Write it. Cook it. Serve it to friends.",
        "Less typing, more cooking.",
        "Fast and simple.",
        "And it's free.",
        "Built by Sample.",
        "Your kitchen, in your pocket.",
        "Full documentation at",
    ],
)
def test_second_sentence_without_a_fact_is_dropped(remark):
    assert summarize_description(f"{STATEMENT} {remark}") == STATEMENT


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("Really slick and modern recipe manager", "Recipe manager."),
        ("A comprehensive, open-source recipe manager", "An open-source recipe manager."),
        ("An extremely fast recipe parser", "A fast recipe parser."),
        ("A very FAST recipe parser", "A FAST recipe parser."),
        ("Small, accurate & comprehensive unit converter", "Small, accurate unit converter."),
        ("A tool that lets you easily print recipes", "A tool that lets you print recipes."),
        ("Easily and privately share your recipes", "Privately share your recipes."),
        ("A recipe parser with excellent performance", "A recipe parser."),
        ("Small, tasty and free - A recipe parser", "A recipe parser."),
    ],
)
def test_praise_and_intensifiers_are_removed(description, expected):
    assert summarize_description(description) == expected


@pytest.mark.parametrize(
    "description",
    [
        "A modern alternative to the cookbook.",
        "Modern C++ library for recipes.",
        "A recipe parser for modern browsers.",
        "Font Awesome icons for recipe sites.",
        "A tool to print recipes more easily than a browser.",
        "A linter that finds dead code in recipes.",
        "Give your agent a cookbook: search, scale and print recipes.",
        "Deprecated: a recipe parser for Go.",
        "A recipe parser. Supports Markdown and YAML.",
    ],
)
def test_facts_that_resemble_praise_are_kept(description):
    assert summarize_description(description) == description


def test_mild_praise_does_not_lower_clarity():
    praised = analyze_facts(description="A handy static site generator for recipe collections")
    assert praised.scores == analyze_facts(description=STATEMENT).scores


@pytest.mark.parametrize(
    "qualifier",
    [
        "that lets you publish breakfasts, lunches, dinners, desserts, drinks and snacks",
        "with nutrition tables, unit conversion, print layouts, search and offline reading",
    ],
)
def test_long_sentence_loses_its_qualifier_instead_of_ending_in_an_ellipsis(qualifier):
    assert summarize_description(f"{HEAD} {qualifier}") == f"{HEAD}."


def test_brief_description_gives_way_to_a_fuller_version_in_the_readme():
    assert analyze_readme(STATEMENT, description="A small recipe generator").summary == STATEMENT


def test_brief_description_is_kept_over_an_unrelated_statement():
    analysis = analyze_readme(
        "Quill is a charity run by unpaid cooks.", description="A CSV parser for Go"
    )
    assert analysis.summary == "A CSV parser for Go."


def test_description_of_three_words_is_continued_from_the_readme():
    analysis = analyze_readme(
        "Write sauces, stocks and doughs.", description="Learn French cooking"
    )
    assert analysis.summary == "Learn French cooking. Write sauces, stocks and doughs."


def test_completed_description_still_counts_as_a_description():
    analysis = analyze_readme(STATEMENT, description="Recipe app")
    assert "The description is brief but names what it is" in analysis.evidence["clarity"]


@pytest.mark.parametrize("label", ["Inkwell -", "Inkwell Studio:", "Inkwell,"])
def test_product_name_that_differs_from_the_repository_is_removed(label):
    assert summarize_description(f"{label} {STATEMENT}") == STATEMENT


def test_brief_description_is_kept_over_a_statement_that_must_be_cut():
    readme = "A recipe generator of " + "illustrated " * 20
    assert analyze_readme(readme, description="A recipe generator").summary == "A recipe generator."
