"""Renders trending pages with the structure of GitHub's."""

from html import escape

from starwake.github.trending_page import PERIOD_LABELS, TrendingRow
from starwake.models import Period

EMPTY_NOTICE = (
    '<div class="blankslate"><h3>It looks like we don’t have any trending repositories.</h3></div>'
)


def build_row(full_name="acme/widget", **fields):
    defaults = {
        "rank": 1,
        "description": "A widget toolkit",
        "language": "Python",
        "stars": 1200,
        "forks": 80,
        "period_stars": 100,
    }
    return TrendingRow(full_name=full_name, **(defaults | fields))


def render_row(row, period):
    description = f"<p>\n  {escape(row.description)}\n</p>" if row.description else ""
    language = f'<span itemprop="programmingLanguage">{escape(row.language or "")}</span>'
    unit = "star" if row.period_stars == 1 else "stars"
    return f"""
        <article class="Box-row">
          <a href="/sponsors/someone">Sponsor</a>
          <h2><a data-view-component="true" href="/{row.full_name}">{row.full_name}</a></h2>
          {description}
          {language if row.language else ""}
          <a href="/{row.full_name}/stargazers"> {row.stars:,}</a>
          <a href="/{row.full_name}/forks"> {row.forks:,}</a>
          <span class="float-sm-right">{row.period_stars:,} {unit} {PERIOD_LABELS[period]}</span>
        </article>
    """


def render_page(rows, period=Period.DAILY):
    body = "".join(render_row(row, period) for row in rows) or EMPTY_NOTICE
    return f"<!DOCTYPE html><html><body>{body}</body></html>\n"
