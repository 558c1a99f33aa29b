function joinLines(items, formatItem) {
  return items.map(formatItem).join('\n');
}

function createNodeManifest({name, description, dependencies}) {
  return {
    'package.json': `${JSON.stringify({name, version: '1.0.0', description, dependencies: Object.fromEntries(dependencies.map(dependency => [dependency, '^1.0.0']))}, null, 2)}\n`,
  };
}

function createGradleManifest({dependencies}) {
  return {
    'build.gradle.kts': `dependencies {\n${joinLines(dependencies, dependency => `    implementation("${dependency}:1.0.0")`)}\n}\n`,
  };
}

function createCmakeManifest({name, dependencies}) {
  return {
    'CMakeLists.txt': `cmake_minimum_required(VERSION 3.25)\nproject(${name})\n${joinLines(dependencies, dependency => `find_package(${dependency} REQUIRED)`)}\n`,
  };
}

const CMAKE_INSTALL = 'cmake -B build && cmake --install build';
const MAIN_FUNCTION = 'int main(void) {\n  return run(load_config());\n}\n';
const NODE_SOURCE =
  "import {loadConfig, run} from './core';\n\nawait run(loadConfig());\n";

const TOOLCHAINS = {
  Python: {
    install: 'pip install NAME',
    sourcePath: 'src/main.py',
    source:
      'from .core import load_config, run\n\n\ndef main() -> None:\n    run(load_config())\n',
    createManifest: ({name, dependencies}) => ({
      'pyproject.toml': `[project]\nname = "${name}"\nversion = "1.0.0"\ndependencies = ${JSON.stringify(dependencies)}\n`,
    }),
  },
  TypeScript: {
    install: 'npm install NAME',
    sourcePath: 'src/index.ts',
    source: NODE_SOURCE,
    createManifest: createNodeManifest,
  },
  JavaScript: {
    install: 'npm install NAME',
    sourcePath: 'src/index.js',
    source: NODE_SOURCE,
    createManifest: createNodeManifest,
  },
  Rust: {
    install: 'cargo install NAME',
    sourcePath: 'src/main.rs',
    source:
      'fn main() {\n    let config = load_config();\n    run(&config);\n}\n',
    createManifest: ({name, dependencies}) => ({
      'Cargo.toml': `[package]\nname = "${name}"\nversion = "1.0.0"\n\n[dependencies]\n${joinLines(dependencies, dependency => `${dependency} = "1"`)}\n`,
    }),
  },
  Go: {
    install: 'go install example.com/NAME@latest',
    sourcePath: 'cmd/main.go',
    source: 'package main\n\nfunc main() {\n\trun(loadConfig())\n}\n',
    createManifest: ({name, dependencies}) => ({
      'go.mod': `module example.com/${name}\n\ngo 1.25\n\nrequire (\n${joinLines(dependencies, dependency => `\t${dependency} v1.0.0`)}\n)\n`,
    }),
  },
  C: {
    install: CMAKE_INSTALL,
    sourcePath: 'src/main.c',
    source: MAIN_FUNCTION,
    createManifest: createCmakeManifest,
  },
  'C++': {
    install: CMAKE_INSTALL,
    sourcePath: 'src/main.cpp',
    source: MAIN_FUNCTION,
    createManifest: createCmakeManifest,
  },
  'C#': {
    install: 'dotnet tool install --global NAME',
    sourcePath: 'src/Program.cs',
    source: 'await App.RunAsync(Config.Load());\n',
    createManifest: ({name, dependencies}) => ({
      [`${name}.csproj`]: `<Project Sdk="Microsoft.NET.Sdk">\n  <ItemGroup>\n${joinLines(dependencies, dependency => `    <PackageReference Include="${dependency}" Version="1.0.0" />`)}\n  </ItemGroup>\n</Project>\n`,
    }),
  },
  Java: {
    install: './gradlew installDist',
    sourcePath: 'src/Main.java',
    source: 'void main() {\n    App.run(Config.load());\n}\n',
    createManifest: createGradleManifest,
  },
  Kotlin: {
    install: './gradlew installDebug',
    sourcePath: 'src/Main.kt',
    source: 'fun main() = run(loadConfig())\n',
    createManifest: createGradleManifest,
  },
  Swift: {
    install: 'swift build',
    sourcePath: 'Sources/main.swift',
    source: 'try await run(loadConfig())\n',
    createManifest: ({name, dependencies}) => ({
      'Package.swift': `let package = Package(\n  name: "${name}",\n  dependencies: [\n${joinLines(dependencies, dependency => `    .package(url: "https://example.com/${dependency}.git", from: "1.0.0"),`)}\n  ]\n)\n`,
    }),
  },
  Ruby: {
    install: 'bundle add NAME',
    sourcePath: 'lib/main.rb',
    source: 'run(load_config)\n',
    createManifest: ({dependencies}) => ({
      Gemfile: `${joinLines(dependencies, dependency => `gem "${dependency}"`)}\n`,
    }),
  },
};

const README_STYLES = [
  {
    problem: 'Why',
    features: 'Features',
    useCases: 'Use cases',
    install: 'Install',
    hasBadges: true,
  },
  {
    problem: 'Motivation',
    features: '✨ Highlights',
    useCases: 'Who is it for?',
    install: 'Quick start',
    hasBadges: true,
  },
  {
    problem: 'The problem',
    features: 'Key features',
    useCases: 'When to use it',
    install: 'Getting started',
    hasBadges: false,
  },
];

function createReadme(
  {name, description, problem, features, useCases, ageDays},
  toolchain,
) {
  const style = README_STYLES[(ageDays + name.length) % README_STYLES.length];
  const formatList = items => items && joinLines(items, item => `- ${item}`);
  const formatSection = (heading, text) => text && `## ${heading}\n\n${text}`;
  const blocks = [
    `# ${name}`,
    style.hasBadges &&
      features &&
      '![Build](https://badges.example.com/build-passing.svg) ![License](https://badges.example.com/license-MIT.svg)',
    description ?? 'Work in progress.',
    formatSection(style.problem, problem),
    formatSection(style.features, formatList(features)),
    formatSection(style.useCases, formatList(useCases)),
    formatSection(
      style.install,
      features &&
        toolchain &&
        `\`\`\`sh\n${toolchain.install.replace('NAME', name)}\n\`\`\``,
    ),
    formatSection(
      'Usage',
      problem &&
        `Create a configuration, then start it:\n\n\`\`\`sh\n${name} init\n${name} run --config ${name}.toml\n\`\`\`\n\nThe [documentation](docs/guide.md) lists every option.`,
    ),
    formatSection(
      'Contributing',
      useCases &&
        'Bug reports and pull requests are welcome. Run the tests before you open one.',
    ),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/** Returns the README, manifest and source files of a catalog project. */
function createProjectFiles(catalogEntry) {
  const project = {
    name: catalogEntry.fullName.split('/')[1],
    dependencies: [],
    ...catalogEntry,
  };
  const toolchain = TOOLCHAINS[project.language];
  return {
    'README.md': createReadme(project, toolchain),
    ...(project.license !== null && {LICENSE: 'MIT License\n'}),
    ...(toolchain && {
      ...toolchain.createManifest(project),
      [toolchain.sourcePath]: toolchain.source,
    }),
    ...(project.problem && {
      'docs/guide.md': `# Guide\n\nRun \`${project.name} --help\` to list the options.\n`,
      'tests/README.md': '# Tests\n',
    }),
  };
}

module.exports = {createProjectFiles};
