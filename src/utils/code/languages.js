import {getBaseName} from '../file_paths';

// Each grammar is evaluated on first use. `aliases` holds lower-case fence names,
// file extensions and whole file names.
const LANGUAGES = {
  bash: {
    load: () => require('refractor/bash'),
    aliases:
      'sh zsh ksh shell shellscript console .bashrc .zshrc .profile .env',
  },
  batch: {load: () => require('refractor/batch'), aliases: 'bat cmd'},
  c: {load: () => require('refractor/c'), aliases: 'h'},
  clojure: {load: () => require('refractor/clojure'), aliases: 'clj cljs edn'},
  cmake: {load: () => require('refractor/cmake'), aliases: 'cmakelists.txt'},
  cpp: {
    load: () => require('refractor/cpp'),
    aliases: 'c++ cc cxx hh hpp cu ino',
  },
  csharp: {load: () => require('refractor/csharp'), aliases: 'c# cs'},
  css: {load: () => require('refractor/css')},
  dart: {load: () => require('refractor/dart')},
  diff: {load: () => require('refractor/diff'), aliases: 'patch'},
  docker: {
    load: () => require('refractor/docker'),
    aliases: 'dockerfile containerfile',
  },
  elixir: {load: () => require('refractor/elixir'), aliases: 'ex exs'},
  erlang: {load: () => require('refractor/erlang'), aliases: 'erl hrl'},
  go: {load: () => require('refractor/go'), aliases: 'golang'},
  graphql: {load: () => require('refractor/graphql'), aliases: 'gql'},
  groovy: {
    load: () => require('refractor/groovy'),
    aliases: 'gradle jenkinsfile',
  },
  haskell: {load: () => require('refractor/haskell'), aliases: 'hs'},
  hcl: {load: () => require('refractor/hcl'), aliases: 'tf tfvars terraform'},
  ini: {
    load: () => require('refractor/ini'),
    aliases: 'cfg conf properties .editorconfig .gitconfig',
  },
  java: {load: () => require('refractor/java')},
  json: {
    load: () => require('refractor/json'),
    aliases: 'jsonc json5 jsonl ipynb',
  },
  jsx: {
    load: () => require('refractor/jsx'),
    aliases: 'js javascript mjs cjs node',
  },
  julia: {load: () => require('refractor/julia'), aliases: 'jl'},
  kotlin: {load: () => require('refractor/kotlin'), aliases: 'kt kts'},
  lua: {load: () => require('refractor/lua')},
  makefile: {load: () => require('refractor/makefile'), aliases: 'make mk'},
  markdown: {load: () => require('refractor/markdown'), aliases: 'md mdx'},
  markup: {
    load: () => require('refractor/markup'),
    aliases: 'html htm xml svg vue svelte plist csproj',
  },
  nix: {load: () => require('refractor/nix')},
  objectivec: {
    load: () => require('refractor/objectivec'),
    aliases: 'objective-c objc m mm',
  },
  perl: {load: () => require('refractor/perl'), aliases: 'pl pm'},
  php: {load: () => require('refractor/php')},
  powershell: {
    load: () => require('refractor/powershell'),
    aliases: 'ps1 psm1 pwsh',
  },
  protobuf: {load: () => require('refractor/protobuf'), aliases: 'proto'},
  python: {load: () => require('refractor/python'), aliases: 'py pyi python3'},
  r: {load: () => require('refractor/r')},
  ruby: {
    load: () => require('refractor/ruby'),
    aliases: 'rb gemspec podspec gemfile podfile rakefile',
  },
  rust: {load: () => require('refractor/rust'), aliases: 'rs'},
  scala: {load: () => require('refractor/scala'), aliases: 'sbt'},
  scss: {load: () => require('refractor/scss'), aliases: 'sass less'},
  solidity: {load: () => require('refractor/solidity'), aliases: 'sol'},
  sql: {load: () => require('refractor/sql')},
  swift: {load: () => require('refractor/swift')},
  toml: {load: () => require('refractor/toml'), aliases: 'cargo.lock pipfile'},
  tsx: {load: () => require('refractor/tsx')},
  typescript: {
    load: () => require('refractor/typescript'),
    aliases: 'ts mts cts',
  },
  yaml: {load: () => require('refractor/yaml'), aliases: 'yml'},
  zig: {load: () => require('refractor/zig')},
};

const LANGUAGES_BY_ALIAS = new Map(
  Object.entries(LANGUAGES).flatMap(([language, {aliases}]) =>
    [language, ...(aliases?.split(' ') ?? [])].map(alias => [alias, language]),
  ),
);

export const LANGUAGE_NAMES = Object.keys(LANGUAGES);

/** Returns the language that a code fence names, or null. */
export function getLanguageForName(name) {
  return LANGUAGES_BY_ALIAS.get(name.toLowerCase()) ?? null;
}

/** Returns the language of a file from its name or extension, or null. */
export function getLanguageForPath(path) {
  const fileName = getBaseName(path);
  return (
    getLanguageForName(fileName) ??
    getLanguageForName(fileName.split('.').pop())
  );
}

/** Returns the Prism tokens of `text`. */
export function tokenizeText(text, language) {
  const {refractor} = require('refractor/core');
  refractor.register(LANGUAGES[language].load().default);
  return refractor.tokenize(text, refractor.languages[language]);
}
