from datetime import UTC, date, datetime, timedelta
from textwrap import dedent

from starwake.analysis import RepositoryFacts, analyze_repository

TODAY = date(2026, 6, 1)


def subtract_days(day_count):
    return datetime(TODAY.year, TODAY.month, TODAY.day, tzinfo=UTC) - timedelta(days=day_count)


def analyze_facts(**fields):
    return analyze_repository(RepositoryFacts(full_name="sample/quill", as_of=TODAY, **fields))


def analyze_readme(text, filename="README.md", **fields):
    return analyze_facts(
        readme_filename=filename, readme_text=dedent(text), is_enriched=True, **fields
    )
