import json

import pytest

from starwake.analysis import is_supported_manifest
from tests.analysis.helpers import analyze_facts

POM = """<project xmlns="http://maven.apache.org/POM/4.0.0"><dependencies>
<dependency><groupId>io.quarkus</groupId><artifactId>quarkus-rest</artifactId></dependency>
<dependency><groupId>a</groupId><artifactId>fixtures</artifactId><scope>test</scope></dependency>
</dependencies></project>"""
GO_MOD = """module example.com/quill\r
require (\r
\tgithub.com/labstack/echo/v4 v4.1.0\r
\tgithub.com/stretchr/testify v1.9.0\r
\tgithub.com/spf13/cobra v1.8.0 // indirect\r
)"""
MANIFESTS = [
    ("package.json", '{"devDependencies": {"svelte": "5", "eslint": "9"}}', ["Node.js", "Svelte"]),
    ("pyproject.toml", '[project]\ndependencies = ["Django>=5", "ruff"]', ["Python", "Django"]),
    (
        "pyproject.toml",
        '[tool.poetry.dependencies]\npython = "3"\nflask = "3"',
        ["Python", "Flask"],
    ),
    ("requirements.txt", "# web\n-r a.txt\nFastAPI[all]==1\r\npytest", ["Python", "FastAPI"]),
    ("go.mod", GO_MOD, ["Go", "Echo"]),
    ("Cargo.toml", '[dependencies]\naxum = "1"\ncore = { path = "core" }', ["Rust", "Axum"]),
    ("pubspec.yaml", "dependencies:\n  flutter:\n    sdk: flutter", ["Dart", "Flutter"]),
    ("pom.xml", POM, ["Maven", "Quarkus"]),
    ("composer.json", '{"require": {"php": "8", "laravel/framework": "1"}}', ["PHP", "Laravel"]),
]


def get_stack(**fields):
    return analyze_facts(**fields).deep_dive.tech_stack


@pytest.mark.parametrize(("filename", "text", "expected"), MANIFESTS)
def test_manifest_gives_its_frameworks_without_tooling(filename, text, expected):
    assert get_stack(manifests={filename: text}) == expected


def test_frameworks_precede_libraries():
    manifest = json.dumps({"dependencies": {"zod": "4", "react": "19"}})
    stack = get_stack(language="TypeScript", manifests={"package.json": manifest})
    assert stack == ["TypeScript", "React", "Zod"]


def test_unknown_packages_do_not_fill_a_short_stack():
    manifests = {"package.json": '{"dependencies": {"left-pad": "1"}}'}
    assert get_stack(language="TypeScript", manifests=manifests) == ["TypeScript"]


def test_framework_of_the_main_language_comes_first():
    manifests = {
        "package.json": '{"dependencies": {"vue": "3"}}',
        "composer.json": '{"require": {"laravel/framework": "12"}}',
    }
    assert get_stack(language="PHP", manifests=manifests) == ["PHP", "Laravel", "Vue"]


@pytest.mark.parametrize(
    ("filename", "text"),
    [
        ("package.json", "{"),
        ("package.json", "[]"),
        ("package.json", '{"dependencies": "react"}'),
        ("package.json", "[" * 5000),
        ("pyproject.toml", "[project]\ndependencies = [1]"),
        ("Cargo.toml", "dependencies = 1"),
        ("pubspec.yaml", "a: b: c"),
        ("pubspec.yaml", ""),
        ("pom.xml", "<project>"),
    ],
    ids=lambda value: value[:30],
)
def test_malformed_manifest_costs_only_itself(filename, text):
    manifests = {filename: text, "requirements.txt": "torch"}
    assert get_stack(language="Python", manifests=manifests) == ["Python", "PyTorch"]


def test_languages_and_root_files_give_a_stack_without_manifests():
    stack = get_stack(language="C", languages=["C", "Lua", "Makefile"], root_files=["Dockerfile"])
    assert stack == ["C", "Lua", "Docker"]


def test_only_known_file_names_are_manifests():
    assert is_supported_manifest("Cargo.toml")
    assert not is_supported_manifest("package-lock.json")


def test_root_files_name_the_platform():
    analysis = analyze_facts(language="Swift", root_files=["Package.swift", "Quill.podspec"])
    assert analysis.deep_dive.tech_stack == ["Swift", "Swift Package Manager", "CocoaPods"]
