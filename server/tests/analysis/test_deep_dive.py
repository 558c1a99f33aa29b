import pytest

from tests.analysis.helpers import analyze_readme

FEATURES = ["Scales recipes to any size.", "Prints shopping lists.", "Works without a network."]
FEATURE_LIST = "".join(f"- {feature}\n" for feature in FEATURES)
EXPLAINED_LIST = "".join(f"- Item {index} is explained in several words\n" for index in range(3))


def get_features(text, filename="README.md"):
    return analyze_readme(text, filename).deep_dive.core_features


def get_use_cases(text):
    return analyze_readme(text).deep_dive.use_cases


@pytest.mark.parametrize(
    "heading",
    [
        "## ✨ Features",
        "## What it does",
        "## 功能特性",
        "Quill supports:",
        "## What sets Quill apart",
    ],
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
        "scripts/: Helpers for the build",
        "SKILL.md — the method",
        "v0.6 (Demo): Added timers",
        "Get it on Google Play",
        "Getting started: Your first dinner",
        "What happens next?: The oven heats up",
        "注意：需要自行收集菜谱",
        "And much more!",
        "Guide at https://example.com",
        "`scale(recipe)`: Returns a scaled copy",
        "`--servings`: Number of people to cook for",
        "GET /recipes lists every recipe",
        "servings (optional): Number of people",
        "Completion for all of the above",
        "Does not support imperial units",
        "Quill is not a meal planner",
        "Scores 67.9% on one benchmark and 63.2% on another",
    ],
)
def test_item_that_is_no_finished_feature_is_left_out(item):
    assert get_features(f"# Quill\n## Features\n{FEATURE_LIST}- {item}") == FEATURES


@pytest.mark.parametrize(
    "heading",
    [
        "Installation",
        "Sponsors",
        "Roadmap",
        "Planned features",
        "The problem",
        "Recommended ovens",
        "Previous updates",
    ],
)
def test_lists_in_other_sections_are_not_features(heading):
    items = "".join(f"- **Item {index}**: is explained in several words\n" for index in range(3))
    assert get_features(f"# Quill\n## {heading}\n{items}") == []


def test_table_of_contents_is_not_a_feature_list():
    links = "".join(f"- [How to cook dish number {index}](#dish-{index})\n" for index in range(4))
    assert get_features(f"# Quill\n\nIt provides:\n\n{links}") == []


@pytest.mark.parametrize(
    "introduction",
    ["There are other tools for recipes:", "To add a recipe you need:", "## Directory overview"],
)
def test_list_about_something_else_is_not_a_feature_list(introduction):
    assert get_features(f"# Quill\n\n{introduction}\n\n{EXPLAINED_LIST}") == []


def test_reference_list_is_not_a_feature_list():
    entries = "".join(f"- `field{index}`: is explained in several words\n" for index in range(3))
    assert get_features(f"# Quill\n\nIt provides:\n\n{entries}") == []


@pytest.mark.parametrize(("column", "name"), [("Flag", "servings"), ("Name", "`--servings`")])
def test_table_of_options_is_not_a_feature_list(column, name):
    table = f"| {column} | Description |\n|-|-|\n| {name} | Number of people to cook for |"
    assert get_features(f"# Quill\n## Commands\n{table}") == []


def test_lead_in_to_a_nested_list_is_trimmed():
    readme = "## Features\n- Prints lists for every shop you visit, including\n  - Markets"
    assert get_features(readme) == ["Prints lists for every shop you visit."]


def test_first_steps_are_not_features():
    assert get_features("# Quill\n## Getting started\n### Loading recipes") == []


def test_label_of_a_collapsed_block_is_not_a_feature():
    readme = "# Quill\n## Features\n<details><summary>Click to see all</summary></details>"
    assert get_features(readme) == []


def test_features_come_from_a_captioned_list_under_any_early_heading():
    readme = f"# Quill\n## In the kitchen\n\nIt has these features:\n\n{FEATURE_LIST}"
    assert get_features(readme) == FEATURES


def test_problem_column_is_left_out():
    table = "| Problem | Solution |\n|-|-|\n| Too many guests | Scales recipes to any size |"
    assert get_features(f"# Quill\n## Features\n{table}") == ["Scales recipes to any size."]


def test_side_by_side_columns_are_separate_features():
    table = "| Cook | Shop |\n|-|-|\n| Scales recipes to any party size | Prints shopping lists |"
    assert get_features(f"# Quill\n## Features\n{table}") == [
        "Scales recipes to any party size.",
        "Prints shopping lists.",
    ]


def test_sentence_is_not_split_at_a_plural_noun():
    features = get_features("# Quill\n\nQuill shares recipes with photos and menus with friends.")
    assert features == ["Shares recipes with photos and menus with friends."]


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        (
            "A recipe tool. Features include unit, portion and time scaling, shopping lists",
            ["Unit, portion and time scaling.", "Shopping lists."],
        ),
        ("菜谱工具，包含份量换算、购物清单、离线阅读", ["份量换算。", "购物清单。", "离线阅读。"]),
    ],
)
def test_features_come_from_the_description_when_the_readme_has_none(description, expected):
    assert analyze_readme("# Quill", description=description).deep_dive.core_features == expected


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
        "It is useful when you:\n- Share a family cookbook",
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


@pytest.mark.parametrize("example", ["```\n{}\n```", '> "{}"'])
def test_use_case_comes_from_an_example_prompt(example):
    prompt = "Plan a week of vegetarian dinners."
    assert get_use_cases(f"# Quill\n## First prompt\n\n{example.format(prompt)}") == [prompt]


def test_use_case_comes_from_the_description():
    analysis = analyze_readme("# Quill", description="A recipe tool for people who bake daily")
    assert analysis.deep_dive.use_cases == ["For people who bake daily."]


def test_negation_after_an_audience_clause_keeps_it():
    use_cases = get_use_cases("# Quill\n\nA tool, ideal for kitchens that are not online.")
    assert use_cases == ["Ideal for kitchens that are not online."]


@pytest.mark.parametrize(
    "body",
    [
        "It is not ideal for large restaurants.",
        "It has a license suitable for commercial kitchens.",
        "Do not use Quill to plan medical diets.",
        "Timers are useful when they ring on time.",
        "## Start\n| I want to | Page |\n|-|-|\n| Set up my device | Guide |",
        "## Scope\nIt skips rare use cases. We value:\n- Code that is simple",
    ],
)
def test_text_that_only_resembles_a_use_case_is_left_out(body):
    assert get_use_cases(f"# Quill\n\n{body}") == []


def test_use_cases_are_limited_to_five():
    items = "".join(f"- Plan dinner number {index}\n" for index in range(9))
    assert len(get_use_cases(f"# Quill\n## Use cases\n{items}")) == 5


def test_readme_without_use_cases_has_none():
    assert get_use_cases(f"# Quill\n## Features\n{FEATURE_LIST}") == []


def test_group_label_gives_way_to_its_explained_items():
    readme = "## Features\n- Cooking\n  - **Scaling**: adjusts every quantity to the party"
    assert get_features(readme) == ["Scaling: adjusts every quantity to the party."]


def test_comparison_table_gives_the_rows_of_its_most_checked_column():
    readme = """
        ## Features
        | | Paper | Quill |
        |-|-|-|
        | Unit conversion | ❌ | ✅ |
        | Shopping lists | ❌ | ✅ |
        | Needs no power | ✅ | ❌ |
    """
    assert get_features(readme) == ["Unit conversion.", "Shopping lists."]


def test_labelled_feature_is_listed_once():
    readme = "## Features\n- Scaling: fits any party\n- Scaling: adjusts every quantity"
    assert get_features(readme) == ["Scaling: fits any party."]


def test_enumeration_of_versioned_names_is_not_a_feature_list():
    assert get_features("# Quill\n\nAn engine for models: Chef-1.5, Baker-2B and Cook-3") == []


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Use Quill to plan weekly meals.", "Plan weekly meals."),
        ("Quill is a small tool to plan weekly meals.", "Plan weekly meals."),
        ("Quill is a small tool for planning weekly meals.", "Planning weekly meals."),
    ],
)
def test_use_case_comes_from_a_stated_task(sentence, expected):
    assert get_use_cases(f"# Quill\n\n{sentence}") == [expected]


def test_stated_task_is_not_added_to_other_use_cases():
    readme = "# Quill\n\nUse Quill to plan weekly meals. It is ideal for small bakeries."
    assert get_use_cases(readme) == ["Ideal for small bakeries."]


@pytest.mark.parametrize(
    "example",
    [
        "```\n{}\n\n{}\n```",
        '```\n"{}"\n→ Uses the planner\n"{}"\n```',
        '| Start | Ask |\n|-|-|\n| Monday | "{}" |\n| Friday | "{}" |',
    ],
)
def test_each_prompt_of_a_block_or_a_table_is_a_use_case(example):
    prompts = ["Plan a week of dinners.", "Write a shopping list for six."]
    assert get_use_cases(f"# Quill\n## Prompts\n\n{example.format(*prompts)}") == prompts


@pytest.mark.parametrize(
    ("code", "expected"), [("quill menu.md", ["Print the whole menu."]), ("print(menu)", [])]
)
def test_comment_is_a_use_case_only_above_a_command(code, expected):
    readme = f"# Quill\n## Examples\n```\n# print the whole menu\n{code}\n```"
    assert get_use_cases(readme) == expected


@pytest.mark.parametrize(
    ("headings", "expected_count"), [("## Tools", 3), ("## Tour\n### Tools", 0)]
)
def test_only_a_catalog_of_the_whole_project_holds_features(headings, expected_count):
    assert len(get_features(f"# Quill\n{headings}\n{EXPLAINED_LIST}")) == expected_count


def test_bold_title_of_a_collapsed_block_is_separated_from_its_explanation():
    explanation = "Plans every dinner of a wedding weekend from one short list of guests."
    block = f"<details><summary><b>Catering</b><br>{explanation}</summary></details>"
    assert get_use_cases(f"# Quill\n## Use cases\n{block}") == [f"Catering: {explanation}"]


def test_alternatives_in_a_sentence_are_not_an_enumeration():
    assert get_features("# Quill\n\nA skill: plan any meal, snack, or party, or print one") == []
