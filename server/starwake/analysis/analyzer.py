"""Entry point of the analysis."""

from starwake.analysis.features import extract_features
from starwake.analysis.headings import Outline
from starwake.analysis.metric_scores import (
    score_activity,
    score_freshness,
    score_momentum,
    score_value,
)
from starwake.analysis.project_name import ProjectName
from starwake.analysis.readme import parse_readme
from starwake.analysis.scoring import get_evidence, sum_parts
from starwake.analysis.summary import (
    SummarySource,
    build_summary,
    find_readme_statement,
    find_readme_tagline,
    read_description,
)
from starwake.analysis.tech_stack import build_tech_stack
from starwake.analysis.text_scores import Presentation, read_pitch, score_clarity, score_pain
from starwake.analysis.types import Analysis, DeepDive, RepositoryFacts
from starwake.analysis.use_cases import extract_use_cases


def analyze_repository(facts: RepositoryFacts) -> Analysis:
    name = ProjectName(facts.full_name)
    readme = parse_readme(facts.readme_filename, facts.readme_text)
    outline = Outline(readme)
    readme_statement = find_readme_statement(outline, name)
    readme_tagline = find_readme_tagline(outline, name)
    description = read_description(facts.description, name)
    summary = build_summary(facts, name, description, readme_statement, readme_tagline)
    features = extract_features(outline, name, description) if readme.text else []
    deep_dive = DeepDive(
        tech_stack=build_tech_stack(facts),
        core_features=features,
        use_cases=extract_use_cases(outline, name, description, features) if readme.text else [],
    )
    presentation = Presentation(
        readme, read_pitch(facts, outline), summary, readme_statement, deep_dive
    )
    parts_by_dimension = {
        "pain": score_pain(facts, presentation),
        "clarity": score_clarity(facts, presentation),
        "value": score_value(facts),
        "momentum30": score_momentum(facts),
        "activity": score_activity(facts),
        "freshness": score_freshness(facts),
    }
    return Analysis(
        summary=summary.text,
        scores={dimension: sum_parts(parts) for dimension, parts in parts_by_dimension.items()},
        evidence={
            dimension: get_evidence(parts) for dimension, parts in parts_by_dimension.items()
        },
        deep_dive=deep_dive,
        is_provisional=not facts.is_enriched,
        has_summary=summary.source is not SummarySource.NONE,
    )
