import pytest

from tests.analysis.helpers import analyze_readme


def get_features(heading, items):
    listing = "\n".join(f"- {item}" for item in items)
    return analyze_readme(f"# Quill\n\n## {heading}\n\n{listing}").deep_dive.core_features


@pytest.mark.parametrize(
    "item",
    [
        "WHY THIS WORKS: Heat browns the crust.",
        "The problem: Crusts burn.",
        "Lesson 2: Stocks and sauces.",
        "Node.js 22+ or Deno.",
        "Redis: Cache (port 6379).",
        "Free tier: Ten recipes a month.",
        "Simple and easy to use.",
    ],
)
def test_outline_requirement_price_or_praise_is_not_a_feature(item):
    assert get_features("Features", [item, "Exports to PDF."]) == ["Exports to PDF."]


@pytest.mark.parametrize(
    "item",
    [
        "REST API: Read any recipe.",
        "Local: Works offline.",
        "CI/CD: Checks recipes.",
        "/scale: Resizes a recipe.",
    ],
)
def test_label_that_resembles_an_exclusion_is_kept(item):
    assert get_features("Features", [item]) == [item]


def test_editions_are_not_features():
    editions = ["Community edition: Run it yourself.", "Quill Pro: Hosted for your team."]
    assert get_features("Features", editions) == []


def test_supported_systems_are_not_a_feature():
    assert get_features("Supported systems", ["Linux", "macOS", "Windows"]) == []
