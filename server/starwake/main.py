"""The ASGI application: `uvicorn starwake.main:app`."""

import gc
import logging

from anyio import CapacityLimiter
from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from starwake.config import Settings, get_settings
from starwake.errors import register_error_handlers
from starwake.feed import routes as feed_routes
from starwake.feed.pick_rules import DEFAULT_PICKS_PATH, PicksFileError, load_pick_rules
from starwake.feed.response_cache import ResponseCacheMiddleware
from starwake.oauth import routes as oauth_routes
from starwake.oauth.rate_limit import RateLimiter
from starwake.operator_errors import report_operator_errors

MAX_REQUEST_BODY_BYTES = 4096


def disable_client_address_logs() -> None:
    """Silence uvicorn's access log, and its WebSocket handshake lines in the error log."""
    access_logger = logging.getLogger("uvicorn.access")
    access_logger.handlers.clear()
    access_logger.propagate = False
    logging.getLogger("uvicorn.error").addFilter(lambda record: "WebSocket" not in str(record.msg))


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="Starwake",
        version="1.0.0",
        # The documentation pages load scripts from third parties.
        docs_url=None,
        redoc_url=None,
        # Spans and logs would carry client addresses and invalid request bodies.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        # A redirect is built from the Host header, and the response cache shares it by URL.
        redirect_slashes=False,
    )
    app.state.pick_rules = load_pick_rules(settings.picks_file or DEFAULT_PICKS_PATH)
    app.state.summaries_limiter = CapacityLimiter(1)
    app.state.github_oauth = oauth_routes.create_github_oauth(settings)
    app.state.oauth_rate_limiter = RateLimiter(settings.oauth_requests_per_minute)

    app.include_router(feed_routes.router)
    app.include_router(oauth_routes.config_router)
    app.include_router(oauth_routes.token_router)
    register_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    app.add_middleware(ResponseCacheMiddleware)
    return app


disable_client_address_logs()
with report_operator_errors(PicksFileError):
    app = create_app(get_settings())
# Excludes imported objects from full collections, which would stall the current request.
gc.freeze()
