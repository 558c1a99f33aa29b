"""The `starwake analyze-repository` command."""

import json
from pathlib import Path
from typing import Annotated

import typer

from starwake.analysis import RepositoryFacts, analyze_repository
from starwake.repository_directory import RepositoryDirectoryError, load_repository_facts


def format_analysis(facts: RepositoryFacts) -> str:
    analysis = analyze_repository(facts)
    record = {
        "repoFullName": facts.full_name,
        "summary": analysis.summary,
        "scores": analysis.scores,
        "evidence": analysis.evidence,
        "deepDive": {
            "techStack": analysis.deep_dive.tech_stack,
            "coreFeatures": analysis.deep_dive.core_features,
            "useCases": analysis.deep_dive.use_cases,
        },
    }
    return json.dumps(record, ensure_ascii=False)


def analyze_repository_command(
    directories: Annotated[
        list[Path],
        typer.Argument(help="Directories with a metadata.json, a README and root manifests."),
    ],
) -> None:
    """Print one JSON line of summary, scores and deep dive for each directory."""
    has_failures = False
    for directory in directories:
        try:
            typer.echo(format_analysis(load_repository_facts(directory)))
        except RepositoryDirectoryError as error:
            typer.echo(f"Error: {error}", err=True)
            has_failures = True
    if has_failures:
        raise typer.Exit(1)
