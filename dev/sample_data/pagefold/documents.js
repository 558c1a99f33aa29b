const FENCE = '```';

const README = `<p align="center">
  <picture>
    <source media="(prefers-color-scheme: dark)" srcset="docs/images/logo-dark.svg">
    <img alt="pagefold" src="docs/images/logo-light.svg" width="240">
  </picture>
</p>

<p align="center">
  <img alt="Build" src="https://badges.example.com/build-passing.svg">
  <img alt="Version" src="https://badges.example.com/pypi-v3.2.0.svg">
  <img alt="License" src="https://badges.example.com/license-MIT.svg">
</p>

# pagefold

Converts PDF and Office files to clean Markdown.

[Features](#features) · [Install](#install) · [Usage](#usage) · [Guide](/docs/guide.md)

![A scanned page beside its Markdown](./docs/images/conversion.png)

## Why

Copying text out of a PDF is slow and error-prone: tables collapse and headings
disappear. Hosted converters are expensive and see your documents. pagefold keeps
the structure without manual cleanup, and runs offline.

## Features

- **Keeps the structure**: headings, lists, tables and footnotes
- **Reads scans** with built-in OCR in 30 languages
- **Fast**: converts 200 pages a second on a laptop :zap:
- **One command** for PDF, Word, PowerPoint and Excel

## Use cases

- Prepare a document archive for search or a language model
- Move Word manuals into a docs site
- Extract tables from invoices and reports

## Install

${FENCE}sh
pip install pagefold
${FENCE}

> [!NOTE]
> OCR needs the extra: \`pip install "pagefold[ocr]"\`.

## Usage

${FENCE}python
from pagefold import convert

markdown = convert("report.pdf", tables=True)
print(markdown)  # "# Annual report ..."
${FENCE}

| Format | Text | Tables | Images | Footnotes | Pages a second | Notes |
| :-- | :-: | :-: | :-: | :-: | --: | :-- |
| PDF | ✓ | ✓ | ✓ | ✓ | 200 | Scans need OCR[^ocr] |
| Word | ✓ | ✓ | ✓ | ✓ | 900 | Tracked changes are accepted |
| Excel | ✓ | ✓ | | | 1,400 | One table for each sheet |

<details>
<summary>All options</summary>

- \`--tables\` keeps tables
- \`--pages 1-5\` converts a range

</details>

## How it works

${FENCE}mermaid
graph LR
  File --> Layout --> Blocks --> Markdown
${FENCE}

> Two rules guide every change:
>
> 1. Never drop text.
> 2. Never invent it.

## Roadmap

- [x] Tables that span pages
- [ ] Formulas as LaTeX
- [ ] ~~A hosted service~~

## Contributing

Read the [contributing guide](CONTRIBUTING.md), then pick a good first issue.

## License

[MIT](LICENSE)

[^ocr]: OCR runs at about 4 pages a second.
`;

const GUIDE = `# Guide

![Conversion](images/conversion.png)

## Convert a directory

${FENCE}sh
pagefold invoices/ --output markdown/
${FENCE}

Return to the [README](../README.md#usage).
`;

const BUG_FORM = `name: Bug report
description: A document converts wrongly or not at all.
title: "[Bug]: "
labels: [bug]
body:
  - type: markdown
    attributes:
      value: Search the **open issues** first, and remove private text from any sample.
  - type: input
    id: version
    attributes:
      label: Version
      description: The output of \`pagefold --version\`.
      placeholder: 3.2.0
    validations:
      required: true
  - type: dropdown
    id: format
    attributes:
      label: File format
      options: [PDF, Word, PowerPoint, Excel]
      default: 0
  - type: dropdown
    id: systems
    attributes:
      label: Operating systems
      multiple: true
      options: [Linux, macOS, Windows]
  - type: textarea
    id: description
    attributes:
      label: What happened?
    validations:
      required: true
  - type: textarea
    id: logs
    attributes:
      label: Log output
      render: shell
  - type: checkboxes
    id: checks
    attributes:
      label: Checks
      options:
        - label: I searched the open issues
          required: true
        - label: I can share the document
`;

const FEATURE_TEMPLATE = `---
name: Feature request
about: Suggest a format or an option.
title: "Feature: "
labels: enhancement
assignees: maintainer
---

## Problem

## Proposal
`;

const TEMPLATE_CONFIG = `blank_issues_enabled: false
contact_links:
  - name: Ask a question
    url: https://acme.example.com/forum
    about: The forum answers questions about usage.
`;

const TEMPLATE_FILES = {
  '.github/ISSUE_TEMPLATE/bug_report.yml': BUG_FORM,
  '.github/ISSUE_TEMPLATE/feature_request.md': FEATURE_TEMPLATE,
  '.github/ISSUE_TEMPLATE/config.yml': TEMPLATE_CONFIG,
  '.github/pull_request_template.md':
    '## What changes\n\n## Checklist\n\n- [ ] Tests pass\n- [ ] The changelog is updated\n',
};

module.exports = {FEATURE_TEMPLATE, GUIDE, README, TEMPLATE_FILES};
