const CONVERT = `"""Convert a document to Markdown."""

from pathlib import Path

from .readers import open_document
from .tables import render_table

MAX_HEADING_LEVEL = 6


def convert(path: str | Path, *, tables: bool = True) -> str:
    """Return the document at path as Markdown."""
    with open_document(Path(path)) as document:
        blocks = [block for page in document.pages for block in page.blocks]
    return "\\n\\n".join(render_block(block, tables) for block in blocks) + "\\n"


def render_block(block, tables: bool) -> str:
    if block.kind == "heading":
        return "#" * block.level + " " + block.text
    if block.kind == "table" and tables:
        return render_table(block.rows)
    return block.text
`;

const TABLES = `"""Render tables as GitHub Flavored Markdown."""


def render_row(cells: list[str]) -> str:
    return "| " + " | ".join(cells) + " |"


def render_table(rows: list[list[str]]) -> str:
    header, *body = rows
    divider = ["---"] * len(header)
    return "\\n".join(render_row(row) for row in [header, divider, *body])
`;

const FONTS = `"""Parse the fonts embedded in a page."""

from .parser import parse_font


def load_fonts(page):
    fonts = {}
    for reference in page.font_references:
        fonts[reference.name] = parse_font(reference.stream)
    return fonts
`;

const UPLOAD = `// Sends documents from the web demo to the conversion service.
const BASE_URL = "/api";

async function post(path, body) {
  const response = await fetch(BASE_URL + path, { method: "POST", body });
  if (!response.ok) {
    throw new Error("Upload failed with status " + response.status);
  }
  return response.json();
}

export function isSupported(file) {
  return /\\.(pdf|docx|pptx|xlsx)$/i.test(file.name);
}

/** Uploads one file and resolves with its Markdown. */
export async function uploadFile(file) {
  return post("/files", file);
}
`;

const PYPROJECT = `[project]
name = "pagefold"
version = "3.2.0"
description = "Converts PDF and Office files to clean Markdown."
requires-python = ">=3.11"
dependencies = ["pdfminer.six", "python-docx", "openpyxl", "pillow", "typer"]

[project.optional-dependencies]
ocr = ["onnxruntime"]
`;

const WORKFLOW = `name: CI
on: [push, pull_request]
jobs:
  test:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v5
      - run: pip install . pytest && pytest
`;

function createLockFile(packageNames) {
  const packages = Object.fromEntries(
    packageNames.map(name => [
      `node_modules/${name}`,
      {version: '1.0.0', license: 'MIT'},
    ]),
  );
  return `${JSON.stringify({name: 'pagefold-demo', lockfileVersion: 3, packages}, null, 2)}\n`;
}

module.exports = {
  CONVERT,
  FONTS,
  PYPROJECT,
  TABLES,
  UPLOAD,
  WORKFLOW,
  createLockFile,
};
