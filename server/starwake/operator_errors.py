"""Reports the mistakes in a deployment's settings or database, for every entry point."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from starwake.config import Settings
from starwake.database import NotMigratedError


def exit_with_error(message: str) -> NoReturn:
    print(f"Error: {message}", file=sys.stderr)
    sys.exit(1)


@contextmanager
def report_operator_errors(*error_classes: type[Exception]) -> Iterator[None]:
    """Turn a settings error, a database error or one of `error_classes` into one line, and exit."""
    error_classes += (NotMigratedError,)
    try:
        yield
    except error_classes as error:
        exit_with_error(str(error))
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        problem = error.errors()[0]
        message = problem["msg"].removeprefix("Value error, ")
        exit_with_error(f"invalid setting {str(problem['loc'][0]).upper()}: {message}")
    except OperationalError as error:
        exit_with_error(f"cannot use the database in DATABASE_URL: {error.orig}".splitlines()[0])
