import pytest

from tests.analysis.helpers import analyze_readme

FEATURES = ["Scales recipes to any size.", "Prints shopping lists.", "Works without a network."]
FEATURE_LIST = "".join(f"- {feature}\n" for feature in FEATURES)


def get_features(text, filename="README.md"):
    return analyze_readme(text, filename).deep_dive.core_features


def get_use_cases(text):
    return analyze_readme(text).deep_dive.use_cases


@pytest.mark.parametrize(
    "heading", ["## ✨ Features", "## What it does", "## 功能特性", "Quill supports:"]
)
def test_features_come_from_an_announced_list(heading):
    assert get_features(f"# Quill\n\n{heading}\n\n{FEATURE_LIST}") == FEATURES


def test_features_come_from_restructuredtext():
    assert get_features(f"Features\n--------\n\n{FEATURE_LIST}", "README.rst") == FEATURES


@pytest.mark.parametrize(
    "body",
    [
        "- 📏 **Scaling** — adjusts every quantity to the party. Rounding is optional.",
        "| Feature | Description |\n|-|-|\n| Scaling | adjusts every quantity to the party |",
        "### Scaling\n\nadjusts every quantity to the party.",
        "<ul><li><b>Scaling:</b> adjusts every quantity to the party</li></ul>",
    ],
)
def test_titled_feature_becomes_one_sentence(body):
    expected = ["Scaling: adjusts every quantity to the party."]
    assert get_features(f"# Quill\n## Features\n\n{body}") == expected


def test_features_are_limited_to_eight_across_all_groups():
    groups = "".join(
        f"### {group}\n" + "".join(f"- {group} number {index}\n" for index in range(9))
        for group in ("Editor", "Printer")
    )
    assert get_features(f"# Quill\n## Features\n{groups}") == [
        f"{group} number {index}." for index in range(4) for group in ("Editor", "Printer")
    ]


@pytest.mark.parametrize(
    "item",
    [
        "[ ] Voice control",
        "Voice control (coming soon)",
        "Run `pip install quill`",
        "Sponsored by Example",
        "And much more!",
        "Guide at https://example.com",
    ],
)
def test_item_that_is_no_finished_feature_is_left_out(item):
    assert get_features(f"# Quill\n## Features\n{FEATURE_LIST}- {item}") == FEATURES


@pytest.mark.parametrize(
    "heading", ["Installation", "Sponsors", "Roadmap", "Planned features", "The problem"]
)
def test_lists_in_other_sections_are_not_features(heading):
    items = "".join(f"- **Item {index}**: is explained in several words\n" for index in range(3))
    assert get_features(f"# Quill\n## {heading}\n{items}") == []


def test_table_of_contents_is_not_a_feature_list():
    links = "".join(f"- [How to cook dish number {index}](#dish-{index})\n" for index in range(4))
    assert get_features(f"# Quill\n\nIt provides:\n\n{links}") == []


def test_single_words_are_joined_to_their_caption():
    features = get_features("# Quill\n\nIt supports:\n\n- PDF\n- HTML\n- EPUB")
    assert features == ["It supports: PDF, HTML, EPUB."]


@pytest.mark.parametrize(
    "sentence",
    [
        "Quill scales recipes to any size, prints shopping lists, and works without a network.",
        "Quill is a tool that scales recipes to any size, prints shopping lists and works without "
        "a network.",
    ],
)
def test_features_come_from_prose_when_there_is_no_list(sentence):
    assert get_features(f"# Quill\n\n{sentence}") == FEATURES


def test_features_come_from_task_headings_under_usage():
    readme = "# Quill\n## Usage\n### Export to PDF\n### Running locally\n### Scaling recipes"
    assert get_features(readme) == ["Export to PDF.", "Scaling recipes."]


@pytest.mark.parametrize(
    "body",
    [
        "## Use cases\n- Share a family cookbook",
        "## Who is it for?\n- Share a family cookbook",
        "## Examples\n### Share a family cookbook\n### Use a proxy",
        "## Start\n| I want to | Command |\n|-|-|\n| Share a family cookbook | `quill` |",
        'Ask your agent:\n\n- "Share a family cookbook"',
    ],
)
def test_use_cases_come_from_lists_examples_and_prompts(body):
    assert get_use_cases(f"# Quill\n\n{body}") == ["Share a family cookbook."]


def test_use_case_comes_from_an_audience_clause():
    use_cases = get_use_cases("# Quill\n\nQuill is a recipe tool, ideal for small bakeries.")
    assert use_cases == ["Ideal for small bakeries."]


def test_use_cases_are_limited_to_five():
    items = "".join(f"- Plan dinner number {index}\n" for index in range(9))
    assert len(get_use_cases(f"# Quill\n## Use cases\n{items}")) == 5


def test_readme_without_use_cases_has_none():
    assert get_use_cases(f"# Quill\n## Features\n{FEATURE_LIST}") == []
