import re

import emoji
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from starwake.analysis.manifests import MANIFEST_PARSERS
from starwake.analysis.markup import MAX_DELIMITER_COUNT, MAX_LINE_COUNT, MAX_MARKDOWN_LENGTH
from tests.analysis.helpers import analyze_facts, analyze_readme

SEEDED = settings(derandomize=True, deadline=None, max_examples=150, database=None)
FRAGMENTS = [
    *("# ", "\n## Features\n", "\n## Use cases\n", "\n- ", "\n  - ", "\n\n", "\n===\n", "\n> "),
    *("**", "*", "`", "```", "[", "](", ")", "(", "![", "| ", "\n|-|-|\n", ".. note:: ", '"'),
    *("<b>", "</b>", "<table><tr><td>", "<ul><li>", "<details><summary>", "&amp;", "&lt;i&gt;"),
    *(
        "Quill is a ",
        "tool ",
        "powerful ",
        "supports ",
        ", and ",
        ". ",
        ": ",
        " — ",
        "菜谱工具",
        "。",
    ),
    *("https://example.com/a ", "www.example.com ", "🚀", "👩‍🍳", "1️⃣", ":tada:", "\x00", "\ud800"),
]
texts = st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=8), max_size=60).map("".join)
filenames = st.sampled_from(["README.md", "README.rst", "README.html", None])
counts = st.none() | st.integers(-10, 10**9)


@SEEDED
@given(description=st.none() | texts, readme=texts, filename=filenames)
def test_all_text_is_plain_and_within_its_limit(description, readme, filename):
    analysis = analyze_readme(readme, filename, description=description)
    items = analysis.deep_dive.core_features + analysis.deep_dive.use_cases
    assert 0 < len(analysis.summary) <= 140
    assert all(0 < len(item) <= 160 for item in items)
    for text in [analysis.summary, *items]:
        assert not re.search(r"https?://|\*\*|`|</?b>|[\n\x00\ud800]", text)
        assert not emoji.emoji_count(text)


@SEEDED
@given(st.lists(st.sampled_from(["recipe", "of", "illustrated", "cookbook"]), max_size=60))
def test_summary_is_never_cut_inside_a_word(words):
    summary = analyze_facts(description=" ".join(["Static site generator", *words])).summary
    assert set(summary.rstrip(".…").split()[3:]) <= set(words)


@SEEDED
@given(stars=counts, forks=counts, gain=counts, commits=counts, is_enriched=st.booleans())
def test_every_score_is_in_range_and_has_evidence(stars, forks, gain, commits, is_enriched):
    analysis = analyze_facts(
        stars=stars,
        forks=forks,
        stars_gained_30_days=gain,
        commit_count_30_days=commits,
        is_enriched=is_enriched,
    )
    assert all(0 <= score <= 10 for score in analysis.scores.values())
    assert all(1 <= len(lines) <= 3 for lines in analysis.evidence.values())


@SEEDED
@given(filename=st.sampled_from(sorted(MANIFEST_PARSERS)), text=texts)
def test_any_manifest_text_keeps_the_language(filename, text):
    assert analyze_facts(language="C", manifests={filename: text}).deep_dive.tech_stack[0] == "C"


# A rule that backtracks exponentially would never finish on these.
@pytest.mark.parametrize("unit", ["a", "A ", "a, ", "(", "*a", "<b>", "powerful ", "the ", "工具"])
def test_repetitive_input_is_analyzed(unit):
    text = unit * 3000
    analysis = analyze_readme(f"# {text}\n{text}\n## Features\n- {text}", description=text)
    assert 0 < len(analysis.summary) <= 140


def test_repetitive_manifest_is_analyzed():
    analysis = analyze_facts(language="Go", manifests={"go.mod": "a." * 49_000})
    assert analysis.deep_dive.tech_stack == ["Go"]


@pytest.mark.parametrize(
    ("filename", "text"),
    [
        ("Cargo.toml", "a." * 200 + 'a = 1\n[dependencies]\ntokio = "1"'),
        ("pubspec.yaml", f"a: [{'[],' * 300}]\ndependencies:\n  dio: any"),
    ],
)
def test_manifest_past_a_nesting_limit_is_skipped(filename, text):
    assert analyze_facts(language="C", manifests={filename: text}).deep_dive.tech_stack == ["C"]


@pytest.mark.parametrize(
    "padding",
    ["a" * MAX_MARKDOWN_LENGTH, "a\n" * MAX_LINE_COUNT, "&" * MAX_DELIMITER_COUNT],
    ids=["characters", "lines", "delimiters"],
)
def test_text_past_a_size_limit_is_ignored(padding):
    analysis = analyze_readme(f"## Features\n- Scales recipes\n\n{padding}\n\n- Prints lists")
    assert analysis.deep_dive.core_features == ["Scales recipes."]
