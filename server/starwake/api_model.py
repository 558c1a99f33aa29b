"""Base model of every request and response body."""

from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Has snake_case fields in Python and camelCase keys in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorResponse(ApiModel):
    detail: str


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can fail with `status_codes`."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
