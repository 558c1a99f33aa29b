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
        "Not the Inkwell free tier.",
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


def test_name_is_removed_only_once():
    assert summarize_description("Core Quill — Quill protocol implementation in C") == (
        "Quill protocol implementation in C."
    )


@pytest.mark.parametrize(
    "description",
    [
        "Sample Quill files only, with no demo programs.",
        "Quill plugins that print recipes.",
        "Quill Style Guide.",
        "Automated Quill, using TypeScript and Playwright.",
    ],
)
def test_name_that_is_part_of_a_phrase_is_kept(description):
    assert summarize_description(description) == description


@pytest.mark.parametrize(
    "ending",
    [
        ":",
        ": https://example.com",
        " which uses the data provided by https://example.com",
        ", our pride and joy",
        " :)",
    ],
)
def test_statement_outlives_its_link_or_aside(ending):
    assert summarize_description(f"A recipe parser for Go{ending}") == "A recipe parser for Go."


def test_label_of_a_link_is_no_summary():
    assert not analyze_facts(description="Full API documentation: https://example.com").has_summary


def test_topic_of_a_slogan_is_kept():
    assert summarize_description("Recipe scaling made easy") == "Recipe scaling."


def test_verb_in_er_does_not_name_a_kind_of_project():
    assert summarize_description(f"Consider it done. {STATEMENT}") == STATEMENT


def test_second_sentence_loses_a_clause_to_follow_a_brief_one():
    description = f"Recipe toolkit. {HEAD}, providing {'many useful things ' * 4}"
    assert summarize_description(description) == f"Recipe toolkit. {HEAD}."


@pytest.mark.parametrize("opening", ["Organize everything, everywhere.", "An Inkwell alternative."])
def test_tagline_or_comparison_gives_way_to_a_definition_that_needs_its_room(opening):
    definition = f"A generator of {'illustrated ' * 9}cookbooks."
    assert summarize_description(f"{opening} {definition}") == definition


def test_comparison_gives_way_to_the_readme():
    description = "An open-source cross-platform alternative to Inkwell"
    assert analyze_readme(STATEMENT, description=description).summary == STATEMENT


def test_readme_that_repeats_the_description_continues_it():
    description = "Connects your kitchen to every local shop."
    readme = f"{description} Orders what a recipe needs."
    assert analyze_readme(readme, description=description).summary == readme


def test_english_aside_does_not_replace_a_much_longer_text():
    text = "集找菜、备菜、做菜于一体的菜谱平台，支持云端收藏同步、离线缓存和购物清单。"
    assert summarize_description(f"{text}100% Kotlin/Compose Multiplatform") == text


@pytest.mark.parametrize(
    "notice",
    [
        "Quill is developed and maintained by Sample, a company that builds kitchen tools.",
        "本项目采用知识共享协议，禁止任何商业化行为，衍生项目必须保留本项目地址",
    ],
)
def test_credit_or_license_terms_give_way_to_the_readme(notice):
    assert analyze_readme(STATEMENT, description=notice).summary == STATEMENT


def test_label_gives_way_to_its_longer_form_in_the_readme():
    analysis = analyze_readme("# Quill\n\nScaled recipes for cooks", description="Scaled Recipes")
    assert analysis.summary == "Scaled recipes for cooks."
