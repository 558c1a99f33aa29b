"""Summaries, scores and deep dives by rule. Pure functions; docs/scoring.md gives the method."""

from starwake.analysis.analyzer import analyze_repository
from starwake.analysis.manifests import is_supported_manifest
from starwake.analysis.types import Analysis, DeepDive, RepositoryFacts

__all__ = ["Analysis", "DeepDive", "RepositoryFacts", "analyze_repository", "is_supported_manifest"]
