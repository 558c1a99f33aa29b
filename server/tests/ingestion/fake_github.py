"""A loopback stand-in for the GitHub pages and API calls that the ingestion uses.

It matches GraphQL text and does not validate it against the schema.
"""

import base64
import datetime as dt
import json
import re
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs, unquote, urlsplit

from starwake.models import Period
from tests.github.pages import build_row, render_page

REPOSITORY_FIELD = re.compile(r'(r\d+): repository\(owner: "(.+?)", name: "(.+?)"\)')
FILE_FIELD = re.compile(r'(f\d+): object\(expression: "HEAD:(.+?)"\)')


@dataclass
class FakeRepository:
    id: int
    full_name: str
    language: str = "Python"
    files: dict = field(default_factory=lambda: {"README.md": "# Widget\n\nDraws widgets."})
    stars_per_day: int | None = 10
    period_stars: int = 5


class FakeGitHub(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.robots_txt = "User-agent: *\nDisallow: /search"
        self.repositories = {}  # By current or former name.
        self.trending = []
        self.requests = []
        # Receives the path and the body, and returns a status and text to replace the response.
        self.intercept = lambda path, body: None

    def add_repository(self, full_name, **fields):
        repository = FakeRepository(1000 + len(self.trending), full_name, **fields)
        self.repositories[full_name] = repository
        self.trending.append(repository)
        return repository

    def rename_repository(self, repository, full_name):
        repository.full_name = full_name
        self.repositories[full_name] = repository

    def get_paths(self):
        return [path for path, _ in self.requests]

    def respond(self, path, body):
        url = urlsplit(path)
        segments = url.path.strip("/").split("/")
        if url.path == "/robots.txt":
            return 200, self.robots_txt
        if url.path == "/graphql":
            return 200, json.dumps(self.execute_query(json.loads(body)["query"]))
        if segments[0] == "trending":
            period = Period(parse_qs(url.query).get("since", ["daily"])[0])
            return 200, self.render_trending(unquote("".join(segments[1:])), period)

        repository = self.repositories["/".join(segments[1:3])]
        result = build_readme(repository) if segments[3] == "readme" else build_weeks(repository)
        return (200, json.dumps(result)) if result else (404, "{}")

    def render_trending(self, slug, period):
        rows = [
            build_row(each.full_name, language=each.language, period_stars=each.period_stars)
            for each in self.trending
            if slug in {"", each.language.lower()}
        ]
        return render_page(rows, period)

    def execute_query(self, query):
        data, errors = {}, []
        parts = REPOSITORY_FIELD.split(query)[1:]
        for index in range(0, len(parts), 4):
            alias, owner, name, selection = parts[index : index + 4]
            repository = self.repositories.get(f"{owner}/{name}")
            data[alias] = repository and build_node(repository, selection)
            if repository is None:
                errors.append({"type": "NOT_FOUND", "path": [alias], "message": "Not found"})
        return {"data": data, "errors": errors}


def build_node(repository, selection):
    if file_fields := FILE_FIELD.findall(selection.partition("root:")[0]):
        return {alias: {"text": repository.files[name]} for alias, name in file_fields}
    entries = [{"name": name, "type": "blob", "mode": 0o100644} for name in repository.files]
    return {
        "databaseId": repository.id,
        "nameWithOwner": repository.full_name,
        "description": "A widget toolkit",
        "stargazerCount": 4321,
        "forkCount": 90,
        "createdAt": "2024-01-02T03:04:05Z",
        "pushedAt": None,
        "isArchived": False,
        "primaryLanguage": {"name": repository.language},
        "licenseInfo": {"spdxId": "MIT"},
        "latestRelease": None,
        "repositoryTopics": {"nodes": [{"topic": {"name": "widgets"}}]},
        "languages": {"nodes": [{"name": repository.language}]},
        "defaultBranchRef": {"target": {"history": {"totalCount": 12}}} if entries else None,
        "root": {"entries": entries} if entries else None,
    }


def build_readme(repository):
    for name, content in repository.files.items():
        if name.lower().startswith("readme"):
            return {"name": name, "content": base64.encodebytes(content.encode()).decode()}
    return None


def build_weeks(repository):
    if repository.stars_per_day is None:
        return None
    midnight = dt.datetime.now(dt.UTC).replace(hour=0, minute=0, second=0, microsecond=0)
    sunday = midnight - dt.timedelta(days=midnight.isoweekday() % 7)
    return [
        {
            "week": int((sunday - dt.timedelta(weeks=age)).timestamp()),
            "days": [repository.stars_per_day] * 7,
        }
        for age in range(6)
    ]


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        self.server.requests.append((self.path, self.headers))
        response = self.server.intercept(self.path, body) or self.server.respond(self.path, body)
        self.send_response(response[0])
        self.end_headers()
        self.wfile.write(response[1].encode())

    def do_POST(self):
        self.do_GET()

    def log_message(self, *_arguments):
        pass
