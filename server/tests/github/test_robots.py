import pytest
from hypothesis import given
from hypothesis import strategies as st

from starwake.github.robots import parse_robots


@pytest.mark.parametrize(
    ("rules", "path", "is_allowed"),
    [
        ("", "/trending", True),
        ("Disallow:", "/trending", True),
        ("Disallow: /", "/trending", False),
        ("Disallow: /*since=*", "/trending/go?since=weekly", False),
        ("Disallow: /*since=*", "/trending/go", True),
        ("Disallow: /trending$", "/trending", False),
        ("Disallow: /trending$", "/trending/go", True),
        ("Disallow: /*?since=", "/trending/since=", True),
        ("Disallow: /trending/c%23", "/trending/c%23", False),
        ("Disallow: /trending/c%2B%2B", "/trending/c++", False),
        ("Disallow: /\nAllow: /trending", "/trending/go", True),
        ("Allow: /\nDisallow: /trending", "/trending/go", False),
        ("Disallow: /trending\nAllow: /trending", "/trending", True),
        ("\r\n  DISALLOW :  /trending  # comment\r\n", "/trending", False),
    ],
)
def test_longest_matching_rule_decides(rules, path, is_allowed):
    assert parse_robots(f"User-agent: *\n{rules}", "Starwake").allows_path(path) is is_allowed


def test_rules_for_another_agent_do_not_apply():
    text = "User-agent: otherbot\nDisallow: /\nUser-agent: *\nDisallow: /search"

    assert parse_robots(text, "Starwake").allows_path("/trending")


def test_group_that_names_the_agent_replaces_the_wildcard_group():
    text = "User-agent: *\nAllow: /trending\n\nUser-agent: starwake\nUser-agent: other\nDisallow: /"

    assert not parse_robots(text, "Starwake").allows_path("/trending")


@given(st.text(alphabet="ab/?=.[]+", max_size=12), st.text(alphabet="ab/?=", max_size=5))
def test_literal_rule_disallows_every_path_that_it_prefixes(prefix, suffix):
    policy = parse_robots(f"User-agent: *\nDisallow: /{prefix}", "Starwake")

    assert not policy.allows_path(f"/{prefix}{suffix}")
