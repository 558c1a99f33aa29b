"""Reads robots.txt and the trending pages from GitHub's website."""

from starwake.github.http import PRODUCT_TOKEN, RetryingClient
from starwake.github.robots import RobotsPolicy, parse_robots
from starwake.github.trending_page import TrendingRow, build_trending_path, parse_trending_page
from starwake.models import Period

# A missing robots.txt allows everything. Any other failure leaves the rules unknown.
MISSING_STATUSES = (404, 410)


class GitHubWebsite:
    def __init__(self, client: RetryingClient, page_delay_seconds: float) -> None:
        self.client = client
        self.page_delay_seconds = page_delay_seconds

    def fetch_robots_policy(self) -> RobotsPolicy:
        response = self.client.send_request(
            "GET", "/robots.txt", accepted_statuses=MISSING_STATUSES
        )
        return parse_robots(response.text if response.is_success else "", PRODUCT_TOKEN)

    def fetch_trending_rows(
        self, period: Period, list_language: str, policy: RobotsPolicy
    ) -> list[TrendingRow] | None:
        """Return the list's rows, or None without a request when `policy` disallows its page."""
        path = build_trending_path(period, list_language)
        if not policy.allows_path(path):
            return None
        self.client.sleep(max(self.page_delay_seconds, policy.crawl_delay_seconds))
        return parse_trending_page(
            self.client.send_request("GET", path).text, period, list_language
        )
