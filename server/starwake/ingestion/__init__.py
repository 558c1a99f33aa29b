"""Writes trending lists and analyzed repositories to the database."""
