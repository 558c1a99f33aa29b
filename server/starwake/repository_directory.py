"""Reads a recorded repository: a directory with metadata.json, a README and root manifests."""

from datetime import date, datetime
from pathlib import Path

from pydantic import BaseModel, ValidationError

from starwake.analysis import RepositoryFacts

METADATA_FILENAME = "metadata.json"
ACTIVITY_WINDOW_DAYS = 30


class RepositoryDirectoryError(ValueError):
    """The directory is not a readable recorded repository."""


class RecordedMetadata(BaseModel):
    full_name: str
    recorded_on: date
    description: str | None = None
    language: str | None = None
    stars: int | None = None
    forks: int | None = None
    stars_gained_in_month: int | None = None
    license: str | None = None
    readme_file: str | None = None
    manifest_files: list[str] = []
    root_files: list[str] = []
    first_commit_date: datetime | None = None
    last_commit_date: datetime | None = None
    commit_count_last_30_days: int | None = None
    newest_tag_date: datetime | None = None

    def get_recent_commit_count(self) -> int | None:
        """The recorded count runs back from the last commit, which can be long ago."""
        if self.last_commit_date is None:
            return self.commit_count_last_30_days
        idle_days = (self.recorded_on - self.last_commit_date.date()).days
        return 0 if idle_days > ACTIVITY_WINDOW_DAYS else self.commit_count_last_30_days


def read_file(directory: Path, filename: str) -> str:
    if Path(filename).name != filename:
        raise RepositoryDirectoryError(f"{directory}: {filename!r} is not a plain file name")
    try:
        return (directory / filename).read_text(encoding="utf-8-sig", errors="replace")
    except OSError as error:
        raise RepositoryDirectoryError(
            f"{directory}: cannot read {filename} ({error.strerror})"
        ) from error


def read_metadata(directory: Path) -> RecordedMetadata:
    try:
        return RecordedMetadata.model_validate_json(read_file(directory, METADATA_FILENAME))
    except ValidationError as error:
        problems = "; ".join(
            ": ".join([*map(str, problem["loc"]), problem["msg"]]) for problem in error.errors()
        )
        raise RepositoryDirectoryError(
            f"{directory}: invalid {METADATA_FILENAME} ({problems})"
        ) from error


def load_repository_facts(directory: Path) -> RepositoryFacts:
    """Return the facts as of `recorded_on`, or raise RepositoryDirectoryError."""
    if not directory.is_dir():
        raise RepositoryDirectoryError(f"{directory}: not a directory")
    metadata = read_metadata(directory)
    return RepositoryFacts(
        full_name=metadata.full_name,
        as_of=metadata.recorded_on,
        description=metadata.description,
        language=metadata.language,
        stars=metadata.stars,
        forks=metadata.forks,
        stars_gained_30_days=metadata.stars_gained_in_month,
        # A recording has no creation date, so the first commit is the closest estimate.
        created_at=metadata.first_commit_date,
        pushed_at=metadata.last_commit_date,
        commit_count_30_days=metadata.get_recent_commit_count(),
        latest_release_at=metadata.newest_tag_date,
        license=metadata.license,
        root_files=metadata.root_files,
        readme_filename=metadata.readme_file,
        readme_text=read_file(directory, metadata.readme_file) if metadata.readme_file else None,
        manifests={name: read_file(directory, name) for name in metadata.manifest_files},
        is_enriched=True,
    )
