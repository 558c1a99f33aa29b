"""The tech stack, from a repository's languages, manifests and root files."""

import fnmatch
import re
from collections.abc import Iterable, Mapping

from starwake.analysis import technologies
from starwake.analysis.manifests import parse_manifests
from starwake.analysis.types import RepositoryFacts

MAX_STACK_SIZE = 12
MAX_LANGUAGE_COUNT = 3
BUILD_LANGUAGES = frozenset({"Dockerfile", "Makefile", "CMake", "Batchfile", "Shell", "Procfile"})


def compile_globs(globs: str) -> re.Pattern[str]:
    return re.compile("|".join(map(fnmatch.translate, globs.split())), re.I)


def compile_table(table: Mapping[str, str]) -> dict[str, re.Pattern[str]]:
    return {display_name: compile_globs(globs) for display_name, globs in table.items()}


FRAMEWORKS = compile_table(technologies.FRAMEWORKS)
LIBRARIES = compile_table(technologies.LIBRARIES)
ROOT_FILE_TECHNOLOGIES = compile_table(technologies.ROOT_FILE_TECHNOLOGIES)


def find_technologies(table: Mapping[str, re.Pattern[str]], names: list[str]) -> list[str]:
    if not names:
        return []
    return [technology for technology, pattern in table.items() if any(map(pattern.match, names))]


def remove_duplicates(names: Iterable[str]) -> list[str]:
    first_spellings: dict[str, str] = {}
    for name in names:
        first_spellings.setdefault(name.casefold(), name)
    return list(first_spellings.values())


def build_tech_stack(facts: RepositoryFacts) -> list[str]:
    """Return the main language, then frameworks, libraries, other languages and build tools."""
    manifests = parse_manifests(facts.manifests)
    runtime = [name for manifest in manifests.values() for name in manifest.runtime_dependencies]
    languages = remove_duplicates(filter(None, [facts.language, *facts.languages])) or [
        technologies.MANIFEST_PLATFORMS[filename] for filename in manifests
    ]
    # A PHP application's framework comes before that of its JavaScript assets.
    ordered_manifests = [
        manifests[filename]
        for filename in sorted(
            manifests,
            key=lambda filename: technologies.MANIFEST_PLATFORMS[filename] not in languages[:1],
        )
    ]
    frameworks = [
        framework
        for manifest in ordered_manifests
        for framework in find_technologies(
            FRAMEWORKS, manifest.runtime_dependencies + manifest.secondary_dependencies
        )
    ]
    stack = remove_duplicates(
        [
            *languages[:1],
            *frameworks,
            *find_technologies(LIBRARIES, runtime),
            *(name for name in languages[1:MAX_LANGUAGE_COUNT] if name not in BUILD_LANGUAGES),
            *find_technologies(ROOT_FILE_TECHNOLOGIES, list(facts.root_files)),
        ]
    )
    return stack[:MAX_STACK_SIZE]
