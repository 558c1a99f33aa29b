"""Clients for GitHub's trending pages and its official API."""
