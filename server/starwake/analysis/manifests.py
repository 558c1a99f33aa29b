"""Reads the dependencies from the manifests in a repository's root directory."""

import json
import re
import tomllib
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any
from xml.etree import ElementTree

import yaml

MAX_MANIFEST_LENGTH = 100_000
MAX_YAML_LENGTH = 20_000  # PyYAML takes several times longer per character.
MAX_YAML_BRACKET_COUNT = 200
MAX_TOML_LINE_DOT_COUNT = 100  # tomllib is quadratic in the parts of a dotted key.
MAX_DEPENDENCY_COUNT = 500
REQUIREMENT_NAME = re.compile(r"\s*([A-Za-z0-9][\w.-]*)\s*(?:$|[\[(<>=!~;@#])")
GO_REQUIREMENT = re.compile(r"^[ \t]*(?:require[ \t]+)?([\w.~/-]+) v\d\S*(.*)$", re.M)
GO_MAJOR_VERSION = re.compile(r"[/.]v\d+$")
# A wrong type anywhere in a manifest surfaces as one of the last three.
MALFORMED_MANIFEST_ERRORS = (
    *(ValueError, ElementTree.ParseError, yaml.YAMLError, RecursionError),
    *(AttributeError, LookupError, TypeError),
)


@dataclass(frozen=True)
class Manifest:
    runtime_dependencies: list[str]
    # Development and optional dependencies. Only a well-known framework among them counts.
    secondary_dependencies: list[str] = field(default_factory=list)


def get_keys(document: Any, *path: str) -> list[str]:
    for key in path:
        document = document.get(key) or {}
    return [str(key) for key in document.keys()]  # noqa: SIM118 (a list or string must raise)


def get_requirement_names(requirements: list[str]) -> list[str]:
    matches = map(REQUIREMENT_NAME.match, requirements)
    return [match[1].lower().replace("_", "-") for match in matches if match]


def load_toml(text: str) -> dict[str, Any]:
    if any(line.count(".") > MAX_TOML_LINE_DOT_COUNT for line in text.split("\n")):
        raise ValueError(f"a line has more than {MAX_TOML_LINE_DOT_COUNT} dots")
    return tomllib.loads(text)


def parse_package_json(text: str) -> Manifest:
    document = json.loads(text)
    return Manifest(
        get_keys(document, "dependencies") + get_keys(document, "peerDependencies"),
        get_keys(document, "devDependencies"),
    )


def parse_composer_json(text: str) -> Manifest:
    # Names without a vendor, such as "php" and "ext-json", are platform requirements.
    return Manifest([name for name in get_keys(json.loads(text), "require") if "/" in name])


def parse_pyproject(text: str) -> Manifest:
    document = load_toml(text)
    requirements = document.get("project", {}).get("dependencies", [])
    poetry_names = get_keys(document, "tool", "poetry", "dependencies")
    names = get_requirement_names(requirements + poetry_names)
    return Manifest([name for name in names if name != "python"])


def parse_requirements(text: str) -> Manifest:
    return Manifest(get_requirement_names(text.splitlines()))


def parse_go_mod(text: str) -> Manifest:
    return Manifest(
        [
            GO_MAJOR_VERSION.sub("", path)
            for path, comment in GO_REQUIREMENT.findall(text)
            if "indirect" not in comment and "." in path
        ]
    )


def parse_cargo_toml(text: str) -> Manifest:
    document = load_toml(text)
    dependencies = document.get("workspace", {}).get("dependencies", {}) | document.get(
        "dependencies", {}
    )
    return Manifest([name for name, source in dependencies.items() if not is_local(source)])


def parse_pubspec(text: str) -> Manifest:
    if len(text) > MAX_YAML_LENGTH or text.count("[") + text.count("{") > MAX_YAML_BRACKET_COUNT:
        raise ValueError("text exceeds MAX_YAML_LENGTH or MAX_YAML_BRACKET_COUNT")
    dependencies = yaml.safe_load(text).get("dependencies") or {}
    return Manifest([str(name) for name, source in dependencies.items() if not is_local(source)])


def is_local(source: object) -> bool:
    """Return whether a dependency is a directory of the repository itself."""
    return isinstance(source, dict) and "path" in source


def parse_pom(text: str) -> Manifest:
    project = ElementTree.fromstring(text)
    elements = project.findall("{*}parent") + project.findall("{*}dependencies/{*}dependency")
    managed_elements = project.findall("{*}dependencyManagement/{*}dependencies/{*}dependency")
    return Manifest(get_maven_coordinates(elements), get_maven_coordinates(managed_elements))


def get_maven_coordinates(elements: list[ElementTree.Element]) -> list[str]:
    return [
        ":".join(element.findtext(tag, "").strip() for tag in ("{*}groupId", "{*}artifactId"))
        for element in elements
        if element.findtext("{*}scope") != "test"
    ]


MANIFEST_PARSERS: dict[str, Callable[[str], Manifest]] = {
    "package.json": parse_package_json,
    "pyproject.toml": parse_pyproject,
    "requirements.txt": parse_requirements,
    "go.mod": parse_go_mod,
    "Cargo.toml": parse_cargo_toml,
    "pubspec.yaml": parse_pubspec,
    "pom.xml": parse_pom,
    "composer.json": parse_composer_json,
}


def is_supported_manifest(filename: str) -> bool:
    return filename in MANIFEST_PARSERS


def parse_manifests(texts: Mapping[str, str]) -> dict[str, Manifest]:
    """Parse each supported manifest, leaving out any that is malformed or too long."""
    manifests = {}
    for filename, text in texts.items():
        if is_supported_manifest(filename) and len(text) <= MAX_MANIFEST_LENGTH:
            try:
                manifest = MANIFEST_PARSERS[filename](text.lstrip("\ufeff"))
            except MALFORMED_MANIFEST_ERRORS:
                continue
            manifests[filename] = Manifest(
                manifest.runtime_dependencies[:MAX_DEPENDENCY_COUNT],
                manifest.secondary_dependencies[:MAX_DEPENDENCY_COUNT],
            )
    return manifests
