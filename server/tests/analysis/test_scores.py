import pytest

from tests.analysis.helpers import analyze_facts, analyze_readme, subtract_days

ENGLISH_README = """
    # Quill
    Quill is a static site generator for recipe collections.
    ## Why
    Formatting recipes manually is tedious, and a blog engine knows nothing about ingredients.
    ## Features
    - Scales recipes to any size
    - Prints shopping lists
    - Works offline
    ## Installation
    ```
    pip install quill
    ```
"""
CHINESE_README = """
    # Quill
    Quill 是一个菜谱静态网站生成器。
    ## 为什么
    手工排版菜谱非常繁琐，而普通的博客引擎完全不了解食材和用量。
    ## 功能
    - 按人数缩放菜谱
    - 打印购物清单
    - 离线使用
    ## 安装
    ```
    pip install quill
    ```
"""
KEYWORDS = "alternative without problem solves features install example docs fast tool " * 30
STUFFED_README = f"# Quill\n{KEYWORDS}\n## Why\n{KEYWORDS}\n## Installation\n## Features\n"


@pytest.mark.parametrize("dimension", ["pain", "clarity"])
def test_chinese_readme_scores_like_its_english_translation(dimension):
    chinese_score = analyze_readme(CHINESE_README).scores[dimension]
    assert chinese_score == analyze_readme(ENGLISH_README).scores[dimension]


@pytest.mark.parametrize("dimension", ["pain", "clarity"])
def test_keyword_stuffing_scores_below_a_clear_readme(dimension):
    stuffed_score = analyze_readme(STUFFED_README).scores[dimension]
    assert stuffed_score < analyze_readme(ENGLISH_README).scores[dimension]


def test_clarity_names_what_the_readme_has_and_lacks():
    evidence = analyze_readme(ENGLISH_README).evidence["clarity"]
    assert evidence[0] == "The README has a clear opening, features and setup steps"
    assert evidence[-1] == "Could not find code examples, pictures or links to docs"


@pytest.mark.parametrize(
    ("commit_count", "idle_days", "score", "evidence"),
    [
        (600, 0, 10, ["600 commits in the last 30 days", "Last push today"]),
        (98, 1, 8, ["98 commits in the last 30 days", "Last push yesterday"]),
        (1, 20, 2, ["1 commit in the last 30 days", "Last push 20 days ago"]),
        (0, 800, 0, ["No commits in the last 30 days", "Last push 2 years ago"]),
    ],
)
def test_activity_follows_commits_and_last_push(commit_count, idle_days, score, evidence):
    analysis = analyze_facts(commit_count_30_days=commit_count, pushed_at=subtract_days(idle_days))
    assert (analysis.scores["activity"], analysis.evidence["activity"]) == (score, evidence)


def test_archived_repository_has_no_activity():
    assert analyze_facts(is_archived=True, commit_count_30_days=50).scores["activity"] == 0


@pytest.mark.parametrize(("age_days", "expected"), [(30, 10), (365, 7), (4000, 3)])
def test_freshness_falls_with_age(age_days, expected):
    analysis = analyze_facts(created_at=subtract_days(age_days), latest_release_at=subtract_days(2))
    assert analysis.scores["freshness"] == expected


@pytest.mark.parametrize(("stars", "expected"), [(2_000, 8), (200_000, 5)])
def test_same_gain_is_more_momentum_for_a_smaller_repository(stars, expected):
    assert analyze_facts(stars=stars, stars_gained_30_days=2_000).scores["momentum30"] == expected


def test_value_adds_stars_and_signs_of_maturity():
    analysis = analyze_readme("", stars=200_000, license="MIT", root_files=["tests/", "src/"])
    assert analysis.scores["value"] == 8
    assert analysis.evidence["value"] == [
        "200,000 stars",
        "Comes with a license and top-level tests",
        "Could not find releases or a docs folder",
    ]


def test_only_an_enriched_repository_is_final():
    assert analyze_facts(description="A recipe tool").is_provisional
    assert not analyze_readme("").is_provisional


@pytest.mark.parametrize(
    ("dimension", "expected"),
    [
        ("pain", "README not read yet"),
        ("clarity", "README not read yet"),
        ("value", "License, releases, tests and docs not checked yet"),
        ("momentum30", "At least 300 stars gained in the last 30 days"),
        ("activity", "Commits not counted yet"),
        ("freshness", "Creation date not known yet"),
    ],
)
def test_provisional_evidence_says_what_is_unknown(dimension, expected):
    analysis = analyze_facts(stars=900, forks=40, stars_gained_30_days=300)
    assert expected in analysis.evidence[dimension]


def test_provisional_scores_differ_in_every_dimension():
    newcomer = analyze_facts(
        description="A self-hosted alternative to recipe sites, without ads",
        stars=3_000,
        forks=20,
        stars_gained_30_days=2_800,
    )
    veteran = analyze_facts(stars=90_000, forks=2_000, stars_gained_30_days=100)
    assert all(newcomer.scores[name] != veteran.scores[name] for name in newcomer.scores)
