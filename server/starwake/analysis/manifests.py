"""Dependency manifests in a repository's root directory."""

MANIFEST_FILENAMES = frozenset(
    {"package.json", "pyproject.toml", "requirements.txt", "go.mod"}
    | {"Cargo.toml", "pubspec.yaml", "pom.xml", "composer.json"}
)


def is_supported_manifest(filename: str) -> bool:
    return filename in MANIFEST_FILENAMES
