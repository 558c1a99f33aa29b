import asyncio
import re

import httpx
import pytest
from starlette.responses import Response

from starwake.feed.response_cache import TTL_SECONDS, ResponseCacheMiddleware

pytestmark = pytest.mark.anyio


class Origin:
    """An ASGI app behind the middleware, with a settable response and clock."""

    def __init__(self):
        self.response = Response(b"first")
        self.request_count = 0
        self.seconds = 0

    async def __call__(self, scope, receive, send):
        self.request_count += 1
        await asyncio.sleep(0)
        await self.response(scope, receive, send)


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def origin():
    return Origin()


@pytest.fixture
async def client(origin):
    app = ResponseCacheMiddleware(origin, max_bytes=50_000, timer=lambda: origin.seconds)
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test"
    ) as client:
        yield client


async def test_repeated_read_is_answered_from_the_cache(client, origin):
    await client.get("/")
    origin.response = Response(b"second")

    assert (await client.get("/")).text == "first"


async def test_query_string_is_part_of_the_key(client, origin):
    await client.get("/?a=1")
    origin.response = Response(b"second")

    assert (await client.get("/?a=2")).text == "second"


async def test_new_data_replaces_an_expired_response_and_its_etag(client, origin):
    entity_tag = (await client.get("/")).headers["ETag"]
    origin.response = Response(b"second")
    origin.seconds = TTL_SECONDS

    assert (await client.get("/", headers={"If-None-Match": entity_tag})).text == "second"


async def test_cache_and_cdn_lifetimes_total_under_a_minute(client):
    cache_control = (await client.get("/")).headers["Cache-Control"]

    assert TTL_SECONDS + int(re.search(r"s-maxage=(\d+)", cache_control)[1]) < 60


@pytest.mark.parametrize("template", ["W/{}", "{}", '"other", W/{}', "*"])
async def test_every_form_of_if_none_match_gives_304(client, template):
    opaque_tag = (await client.get("/")).headers["ETag"].removeprefix("W/")

    response = await client.get("/", headers={"If-None-Match": template.format(opaque_tag)})

    assert response.status_code == 304


async def test_concurrent_misses_share_one_render(client, origin):
    await asyncio.gather(*(client.get("/") for _ in range(20)))

    assert origin.request_count == 1


@pytest.mark.parametrize(
    "response",
    [
        Response(status_code=503),
        Response(status_code=404),
        Response(headers={"Cache-Control": "no-store"}),
        Response(bytes(60_000)),
    ],
    ids=["503", "404", "no-store", "larger than the cache"],
)
async def test_response_is_not_stored(client, origin, response):
    origin.response = response
    await client.get("/")
    origin.response = Response(b"second")

    assert (await client.get("/")).text == "second"


async def test_error_is_never_turned_into_304(client, origin):
    origin.response = Response(status_code=503)

    assert (await client.get("/", headers={"If-None-Match": "*"})).status_code == 503


async def test_post_bypasses_the_cache(client, origin):
    await client.post("/")
    await client.post("/")

    assert origin.request_count == 2


async def test_full_cache_evicts_the_least_recently_used_response(client, origin):
    for index in range(30):
        await client.get(f"/{index}")
    origin.response = Response(b"second")

    assert [(await client.get(path)).text for path in ("/29", "/0")] == ["first", "second"]


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("identity", None), ("gzip;q=0", None)],
)
async def test_large_body_is_compressed_only_when_accepted(
    client, origin, accept_encoding, expected_encoding
):
    origin.response = Response(b"x" * 5000)

    response = await client.get("/", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.content == b"x" * 5000
