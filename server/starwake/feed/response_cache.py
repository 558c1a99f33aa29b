"""ASGI middleware that adds ETags, compresses bodies and answers repeated reads from memory."""

import asyncio
import gzip
import hashlib
import re
import time
from collections.abc import Callable
from dataclasses import dataclass

from anyio import to_thread
from cachetools import TTLCache
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A response is at most TTL_SECONDS plus s-maxage old; the sum must stay under one minute.
TTL_SECONDS = 20
PUBLIC_CACHE_CONTROL = "public, max-age=0, s-maxage=30"
MAX_CACHE_BYTES = 8 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 2048
MIN_COMPRESSED_BYTES = 1024
# Compressing a smaller body takes less time than handing it to a thread.
MIN_THREADED_BYTES = 32 * 1024
ACCEPTS_GZIP = re.compile(rb"gzip(?!\s*;\s*q=0(?![.0]*[1-9]))")

RawHeaders = list[tuple[bytes, bytes]]
CacheKey = tuple[str, bytes]


@dataclass(frozen=True, slots=True)
class Representation:
    status: int
    headers: RawHeaders
    body: bytes


@dataclass(frozen=True, slots=True)
class PreparedResponse:
    """One response in each form that a request can ask for."""

    entity_tag: bytes
    is_cacheable: bool
    size_bytes: int
    identity: Representation
    compressed: Representation
    not_modified: Representation

    def select_representation(self, request_headers: RawHeaders) -> Representation:
        representation = self.identity
        for name, value in request_headers:
            if name == b"if-none-match" and (self.entity_tag in value or value == b"*"):
                if self.identity.status == 200:
                    return self.not_modified
            elif name == b"accept-encoding" and ACCEPTS_GZIP.search(value):
                representation = self.compressed
        return representation


def prepare_response(key: CacheKey, original: Representation) -> PreparedResponse:
    """Build the forms of `original`. A 200 is cacheable unless its route set Cache-Control."""
    digest = hashlib.sha256(original.body).hexdigest()[:32]
    headers = MutableHeaders(raw=list(original.headers))
    is_cacheable = original.status == 200 and "cache-control" not in headers
    validation_headers = {
        # The ETag is weak because the identity and gzip bodies share it.
        "etag": f'W/"{digest}"',
        "cache-control": PUBLIC_CACHE_CONTROL if is_cacheable else "no-store",
        "vary": "Accept-Encoding",
    }
    headers.update(validation_headers)
    identity = compressed = Representation(original.status, headers.raw, original.body)

    if len(original.body) >= MIN_COMPRESSED_BYTES:
        body = gzip.compress(original.body, compresslevel=6, mtime=0)
        gzip_headers = headers.mutablecopy()
        gzip_headers.update({"content-encoding": "gzip", "content-length": str(len(body))})
        compressed = Representation(original.status, gzip_headers.raw, body)

    return PreparedResponse(
        entity_tag=f'"{digest}"'.encode(),
        is_cacheable=is_cacheable,
        size_bytes=ENTRY_OVERHEAD_BYTES + sum(map(len, (*key, identity.body, compressed.body))),
        identity=identity,
        compressed=compressed,
        not_modified=Representation(304, MutableHeaders(validation_headers).raw, b""),
    )


class ResponseCacheMiddleware:
    """Caches GET responses by URL. No GET route may vary by request header or by client."""

    def __init__(
        self,
        app: ASGIApp,
        max_bytes: int = MAX_CACHE_BYTES,
        timer: Callable[[], float] = time.monotonic,
    ) -> None:
        self.app = app
        self.responses: TTLCache[CacheKey, PreparedResponse] = TTLCache(
            max_bytes, TTL_SECONDS, timer, getsizeof=lambda response: response.size_bytes
        )
        self.pending_renders: dict[CacheKey, asyncio.Task[PreparedResponse]] = {}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] not in ("GET", "HEAD"):
            await self.app(scope, receive, send)
            return

        key = (scope["path"], scope["query_string"])
        try:
            response = self.responses[key]
        except KeyError:
            response = await self.render_once(key, scope, receive)

        selected = response.select_representation(scope["headers"])
        await send(
            {"type": "http.response.start", "status": selected.status, "headers": selected.headers}
        )
        await send({"type": "http.response.body", "body": selected.body})

    async def render_once(self, key: CacheKey, scope: Scope, receive: Receive) -> PreparedResponse:
        """Share one render between concurrent misses of `key`."""
        if key not in self.pending_renders:
            task = asyncio.create_task(self.render_response(key, scope, receive))
            task.add_done_callback(lambda _: self.pending_renders.pop(key))
            self.pending_renders[key] = task
        return await asyncio.shield(self.pending_renders[key])

    async def render_response(
        self, key: CacheKey, scope: Scope, receive: Receive
    ) -> PreparedResponse:
        messages: list[Message] = []

        async def collect_message(message: Message) -> None:
            messages.append(message)

        await self.app({**scope, "method": "GET"}, receive, collect_message)
        start, *chunks = messages
        body = b"".join(chunk.get("body", b"") for chunk in chunks)
        original = Representation(start["status"], start["headers"], body)
        if len(body) < MIN_THREADED_BYTES:
            response = prepare_response(key, original)
        else:
            response = await to_thread.run_sync(prepare_response, key, original)
        if response.is_cacheable and response.size_bytes <= self.responses.maxsize:
            self.responses[key] = response
        return response
