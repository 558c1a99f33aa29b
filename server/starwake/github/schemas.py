"""The parts of GitHub's API responses that the ingestion reads."""

import datetime as dt
from typing import Annotated, Any

from pydantic import AfterValidator, AliasPath, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

SYMLINK_MODE = 0o120000


def remove_nul(text: str) -> str:
    """Return `text` without NUL characters, which PostgreSQL cannot store."""
    return text.replace("\0", "")


Text = Annotated[str, AfterValidator(remove_nul)]


def select_path(*path: str, default: object = None) -> Any:
    """Return a field that reads a nested value, and is `default` where a parent is null."""
    return Field(default=default, validation_alias=AliasPath(*path))


class GraphQLModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class GraphQLError(GraphQLModel):
    message: str
    type: str | None = None
    path: list[str | int] | None = None


class GraphQLResponse(GraphQLModel):
    data: dict[str, Any] | None = None
    errors: list[GraphQLError] = []


class RepositoryIdentity(GraphQLModel):
    database_id: int
    name_with_owner: str


class TreeEntry(GraphQLModel):
    name: str
    type: str
    mode: int

    @property
    def is_regular_file(self) -> bool:
        return self.type == "blob" and self.mode != SYMLINK_MODE


class LanguageNode(GraphQLModel):
    name: str


class TopicNode(GraphQLModel):
    name: str = select_path("topic", "name")


class Blob(GraphQLModel):
    text: Text | None = None


class RepositoryDetails(RepositoryIdentity):
    description: Text | None
    stargazer_count: int
    fork_count: int
    created_at: dt.datetime
    pushed_at: dt.datetime | None
    is_archived: bool
    language: str | None = select_path("primaryLanguage", "name")
    license: str | None = select_path("licenseInfo", "spdxId")
    latest_release_at: dt.datetime | None = select_path("latestRelease", "publishedAt")
    commit_count: int = select_path(
        "defaultBranchRef", "target", "history", "totalCount", default=0
    )
    languages: list[LanguageNode] = select_path("languages", "nodes", default=[])
    topics: list[TopicNode] = select_path("repositoryTopics", "nodes", default=[])
    root_entries: list[TreeEntry] = select_path("root", "entries", default=[])


class ReadmeFile(BaseModel):
    name: str
    content: str


class StarWeek(BaseModel):
    week: dt.datetime
    days: list[int]
