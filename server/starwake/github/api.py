"""Reads repositories from GitHub's official API: GraphQL in batches, REST where it must."""

import base64
import datetime as dt
import json
from collections.abc import Mapping, Sequence
from contextlib import suppress
from typing import TypeVar

import httpx
from pydantic import TypeAdapter, ValidationError

from starwake.github.http import HostUnavailableError, RequestError, RetryingClient
from starwake.github.schemas import (
    Blob,
    GraphQLError,
    GraphQLResponse,
    ReadmeFile,
    RepositoryDetails,
    RepositoryIdentity,
    StarWeek,
    remove_nul,
)

API_HEADERS = {"Accept": "application/vnd.github+json", "X-GitHub-Api-Version": "2026-03-10"}
TIMEOUT_STATUSES = (502, 504)
UNAVAILABLE_STATUSES = (403, 404, 422, 451)
# Six weeks always span 30 days.
STAR_HISTORY_WEEKS = 6

IDENTITY_SELECTION = "databaseId nameWithOwner"
DETAILS_SELECTION = """
    databaseId nameWithOwner description stargazerCount forkCount createdAt pushedAt isArchived
    primaryLanguage { name }
    licenseInfo { spdxId }
    latestRelease { publishedAt }
    repositoryTopics(first: 20) { nodes { topic { name } } }
    languages(first: 5, orderBy: { field: SIZE, direction: DESC }) { nodes { name } }
    defaultBranchRef { target { ... on Commit { history(first: 1, since: %s) { totalCount } } } }
    root: object(expression: "HEAD:") { ... on Tree { entries { name type mode } } }
"""

Model = TypeVar("Model")


def quote_string(value: str) -> str:
    """Return `value` as a GraphQL string literal, whose escapes are those of JSON."""
    return json.dumps(value, ensure_ascii=False)


def build_batch_query(selections: Mapping[str, str]) -> str:
    fields = []
    for index, (full_name, selection) in enumerate(selections.items()):
        owner, name = map(quote_string, full_name.split("/"))
        fields.append(f"r{index}: repository(owner: {owner}, name: {name}) {{ {selection} }}")
    return "query { " + "\n".join(fields) + " }"


def parse_response(response: httpx.Response, model: type[Model]) -> Model:
    try:
        return TypeAdapter(model).validate_json(response.content)
    except ValidationError as error:
        raise RequestError(f"{response.url.path} returned a malformed body") from error


class GitHubApi:
    """Each batch method returns its results by requested name.

    The result is None where GitHub does not find the repository, and absent where the read failed.
    """

    def __init__(self, client: RetryingClient) -> None:
        self.client = client

    def fetch_identities(self, full_names: Sequence[str]) -> dict[str, RepositoryIdentity | None]:
        return self.query_batch(dict.fromkeys(full_names, IDENTITY_SELECTION), RepositoryIdentity)

    def fetch_details(
        self, full_names: Sequence[str], commits_since: dt.datetime
    ) -> dict[str, RepositoryDetails | None]:
        since = quote_string(commits_since.strftime("%Y-%m-%dT%H:%M:%SZ"))
        selections = dict.fromkeys(full_names, DETAILS_SELECTION % since)
        return self.query_batch(selections, RepositoryDetails)

    def fetch_files(self, filenames: Mapping[str, Sequence[str]]) -> dict[str, dict[str, str]]:
        """Return the text of the root files in `filenames`, by repository name and file name."""
        selections = {
            full_name: " ".join(
                f"f{index}: object(expression: {quote_string(f'HEAD:{filename}')})"
                " { ... on Blob { text } }"
                for index, filename in enumerate(names)
            )
            for full_name, names in filenames.items()
            if names
        }
        files: dict[str, dict[str, str]] = {name: {} for name in filenames.keys() - selections}
        for full_name, blobs in self.query_batch(selections, dict[str, Blob | None]).items():
            if blobs is not None:
                files[full_name] = {
                    filename: blob.text
                    for index, filename in enumerate(filenames[full_name])
                    if (blob := blobs.get(f"f{index}")) and blob.text is not None
                }
        return files

    def fetch_readme(self, full_name: str) -> tuple[str, str] | None:
        """Return the file name and text of the README that GitHub shows, wherever it is."""
        path = f"/repos/{full_name}/readme"
        response = self.client.send_request("GET", path, accepted_statuses=UNAVAILABLE_STATUSES)
        if not response.is_success:
            return None
        readme = parse_response(response, ReadmeFile)
        return readme.name, remove_nul(base64.b64decode(readme.content).decode(errors="replace"))

    def fetch_daily_stars(self, full_name: str) -> dict[dt.date, int] | None:
        """Return the stars gained on each recent day, or None where GitHub has no history."""
        path = f"/repos/{full_name}/stargazers/history?per_page={STAR_HISTORY_WEEKS}"
        response = self.client.send_request("GET", path, accepted_statuses=UNAVAILABLE_STATUSES)
        if not response.is_success:
            return None
        # A week starts at midnight in an unspecified time zone. Adding 12 hours gives its Sunday.
        return {
            (week.week + dt.timedelta(days=day_index, hours=12)).date(): star_count
            for week in parse_response(response, list[StarWeek])
            for day_index, star_count in enumerate(week.days)
        }

    def query_batch(
        self, selections: Mapping[str, str], model: type[Model]
    ) -> dict[str, Model | None]:
        """Query each repository's selection in one request, halving a batch that is too heavy."""
        if not selections:
            return {}
        response = self.client.send_request(
            "POST",
            "/graphql",
            json={"query": build_batch_query(selections)},
            accepted_statuses=TIMEOUT_STATUSES if len(selections) > 1 else (),
        )
        if response.is_success:
            body = parse_response(response, GraphQLResponse)
            if len(selections) == 1 or not any(map(is_overload_error, body.errors)):
                return parse_batch(body, list(selections), model)

        items = list(selections.items())
        results: dict[str, Model | None] = {}
        for half in (items[: len(items) // 2], items[len(items) // 2 :]):
            # A repository that times out by itself must not fail the rest of its batch.
            with suppress(RequestError):
                results |= self.query_batch(dict(half), model)
        return results


def is_overload_error(error: GraphQLError) -> bool:
    """Return whether `error`, sent under HTTP 200, says that the query was too heavy."""
    return error.type == "RESOURCE_LIMITS_EXCEEDED" or "timeout" in error.message.lower()


def parse_batch(
    body: GraphQLResponse, full_names: Sequence[str], model: type[Model]
) -> dict[str, Model | None]:
    if any((error.type or "").startswith("RATE_LIMIT") for error in body.errors):
        raise HostUnavailableError("POST /graphql: the token's quota is used up")
    if body.data is None:
        raise RequestError(f"POST /graphql: {body.errors[0].message if body.errors else 'no data'}")

    adapter = TypeAdapter(model)
    results: dict[str, Model | None] = {}
    for index, full_name in enumerate(full_names):
        alias = f"r{index}"
        node = body.data.get(alias)
        errors = [error for error in body.errors if error.path and error.path[0] == alias]
        # FORBIDDEN is a failed read: an organization can refuse the token on a public repository.
        if node is None and errors and errors[0].type == "NOT_FOUND":
            results[full_name] = None
        elif node is not None and not errors:
            with suppress(ValidationError):
                results[full_name] = adapter.validate_python(node)
    return results
