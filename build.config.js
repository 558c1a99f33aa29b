/** The addresses that are compiled into index.js. See docs/releasing.md. */

// A debug build talks to what `npm run dev` starts.
const DEBUG_DEFAULTS = {
  STARWAKE_FEED_URL: 'http://127.0.0.1:8000',
  STARWAKE_GITHUB_API_URL: 'http://127.0.0.1:8091',
  STARWAKE_GITHUB_WEB_URL: 'http://127.0.0.1:8090',
  STARWAKE_PRIVACY_URL: 'https://starwake.example/privacy',
  STARWAKE_TERMS_URL: 'https://starwake.example/terms',
};

// A release sends tokens to GitHub only, whatever the environment holds.
const RELEASE_CONSTANTS = {
  STARWAKE_GITHUB_API_URL: 'https://api.github.com',
  STARWAKE_GITHUB_WEB_URL: 'https://github.com',
};

const VARIABLE_NAMES = Object.keys(DEBUG_DEFAULTS);
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|10\.0\.2\.2|\[::1\])$/;

function isPublicHttpsUrl(text) {
  if (!URL.canParse(text)) {
    return false;
  }
  const {protocol, hostname} = new URL(text);
  return protocol === 'https:' && !LOOPBACK_HOST.test(hostname);
}

/** Returns each variable's value. Throws if a release lacks a public HTTPS address for one. */
function getBuildVariables(environment, {isRelease}) {
  const values = isRelease
    ? {...environment, ...RELEASE_CONSTANTS}
    : {...DEBUG_DEFAULTS, ...environment};
  return Object.fromEntries(
    VARIABLE_NAMES.map(name => {
      const url = (values[name] ?? '').trim().replace(/\/+$/, '');
      if (isRelease && !isPublicHttpsUrl(url)) {
        throw new Error(
          `A release needs ${name} to be a public https:// address, but it is "${url}". See docs/releasing.md.`,
        );
      }
      return [name, url];
    }),
  );
}

/** A Babel plugin that replaces `process.env.STARWAKE_*`. Under Jest the variables are read at run time. */
function inlineBuildVariables({env, types}) {
  if (env('test')) {
    return {};
  }
  const variables = getBuildVariables(process.env, {
    isRelease: !env('development'),
  });
  return {
    visitor: {
      MemberExpression(path) {
        const name = VARIABLE_NAMES.find(each =>
          path.matchesPattern(`process.env.${each}`),
        );
        if (name) {
          path.replaceWith(types.stringLiteral(variables[name]));
        }
      },
    },
  };
}

module.exports = {VARIABLE_NAMES, getBuildVariables, inlineBuildVariables};
