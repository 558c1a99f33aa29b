"""Runs one administrative command on the database in DATABASE_URL, with the server's driver.

Usage: database_admin.py describe | create COMMENT | comment COMMENT | drop
Prints one JSON object: `exists` and `comment` after the command, or `error`.
"""

import json
import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CREATE = "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
COMMENT = "COMMENT ON DATABASE {name} IS {comment}"
STATEMENTS = {
    "describe": [],
    "create": [CREATE, COMMENT],
    "comment": [COMMENT],
    "drop": ["DROP DATABASE {name}"],
}
SELECT_COMMENT = "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s"


def run_command(command: str, comment: str = "") -> dict[str, object]:
    url = os.environ["DATABASE_URL"]
    name = str(conninfo_to_dict(url)["dbname"])
    with psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5) as connection:
        for statement in STATEMENTS[command]:
            connection.execute(
                sql.SQL(statement).format(name=sql.Identifier(name), comment=sql.Literal(comment))
            )
        row = connection.execute(SELECT_COMMENT, [name]).fetchone()
    return {"exists": row is not None, "comment": row[0] if row else None}


if __name__ == "__main__":
    try:
        print(json.dumps(run_command(*sys.argv[1:])))
    except psycopg.Error as error:
        print(json.dumps({"error": str(error).splitlines()[0]}))
