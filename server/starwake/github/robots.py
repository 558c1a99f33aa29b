"""robots.txt rules, as RFC 9309 defines them.

The standard library's urllib.robotparser reads `*` and `$` literally, so it would allow the URLs
that GitHub's `Disallow: /*since=*` forbids.
"""

import re
from dataclasses import dataclass, field
from fnmatch import fnmatchcase
from glob import escape
from urllib.parse import unquote


@dataclass(frozen=True)
class Rule:
    pattern: str
    is_allowed: bool

    def matches_path(self, path: str) -> bool:
        pattern = self.pattern[:-1] if self.pattern.endswith("$") else f"{self.pattern}*"
        glob_pattern = "*".join(escape(unquote(part)) for part in pattern.split("*"))
        return fnmatchcase(unquote(path), glob_pattern)


@dataclass
class RobotsPolicy:
    rules: list[Rule] = field(default_factory=list)
    crawl_delay_seconds: float = 0

    def allows_path(self, path: str) -> bool:
        """Apply the longest rule that matches `path`, query included. Allow wins a tie."""
        matches = [
            (len(rule.pattern), rule.is_allowed) for rule in self.rules if rule.matches_path(path)
        ]
        return max(matches)[1] if matches else True


def parse_robots(text: str, product_token: str) -> RobotsPolicy:
    """Return the rules of the groups that name `product_token`, or else those of `*`."""
    policies: dict[str, RobotsPolicy] = {}
    group: list[RobotsPolicy] = []
    is_group_open = False
    for line in text.removeprefix("\ufeff").splitlines():
        name, _, value = line.partition("#")[0].partition(":")
        name, value = name.strip().lower(), value.strip()
        if name == "user-agent":
            policy = policies.setdefault(value.partition("/")[0].lower(), RobotsPolicy())
            group = [*group, policy] if is_group_open else [policy]
            is_group_open = True
        elif name in {"allow", "disallow", "crawl-delay"}:
            is_group_open = False
            for policy in group:
                add_directive(policy, name, value)
    return policies.get(product_token.lower()) or policies.get("*") or RobotsPolicy()


def add_directive(policy: RobotsPolicy, name: str, value: str) -> None:
    if name == "crawl-delay":
        if re.fullmatch(r"[0-9]+(\.[0-9]+)?", value):
            policy.crawl_delay_seconds = float(value)
    elif value:
        policy.rules.append(Rule(value, is_allowed=name == "allow"))
