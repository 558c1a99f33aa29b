"""Maps exceptions to HTTP responses."""

import logging

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from starwake.database import NotMigratedError

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (
    NotMigratedError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


class ApiError(Exception):
    """An expected failure. `detail` and `fields` form the JSON body."""

    def __init__(self, status_code: int, detail: str, **fields: str) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.body = {"detail": detail, **fields}


def log_database_error(error: Exception) -> None:
    logger.warning("Database unavailable: %s", getattr(error, "orig", error))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return JSONResponse(error.body, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default body echoes the input, which on the OAuth routes holds tokens.
        detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
        return JSONResponse({"detail": detail}, 422)

    @app.exception_handler(400)
    async def handle_undecodable_body(_request: Request, _error: Exception) -> JSONResponse:
        # FastAPI raises 400 for such a body, but this API reserves 400 for GitHub's refusals.
        detail = [{"loc": ["body"], "msg": "Body is not valid JSON", "type": "json_invalid"}]
        return JSONResponse({"detail": detail}, 422)

    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        log_database_error(error)
        return JSONResponse({"detail": "The database is unavailable."}, 503, {"Retry-After": "5"})

    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
