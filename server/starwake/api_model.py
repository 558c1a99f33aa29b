"""Base model of every request and response body."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Has snake_case fields in Python and camelCase keys in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorResponse(ApiModel):
    detail: str
