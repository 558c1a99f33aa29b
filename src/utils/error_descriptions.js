import {formatTime} from './dates';

const DESCRIPTIONS = {
  offline: {icon: 'cloud-offline', advice: 'Connect to load this page.'},
  timeout: {icon: 'stopwatch', advice: 'Check your connection and try again.'},
  server: {icon: 'server', advice: 'Try again in a moment.'},
  malformed: {icon: 'alert', advice: 'Try again in a moment.'},
  permission: {icon: 'lock', advice: 'Sign in again and grant access.'},
  sso: {
    icon: 'shield-lock',
    advice: 'Authorize your sign-in for it on GitHub.',
  },
  organization: {
    icon: 'organization',
    advice: 'Ask its owners for access in your GitHub settings.',
  },
  notFound: {
    icon: 'question',
    advice: 'It may be private, moved or deleted.',
  },
};

const TITLES = {
  forbidden: 'GitHub does not allow this',
  blocked: 'This repository is unavailable',
};

/** Returns the `{icon, title, message}` for an error that leaves nothing to show. */
export function describeError(error, source) {
  if (source === 'feed' && error.isUnreachable) {
    return {
      icon: 'cloud-offline',
      title: 'No data yet; connect to load trends',
    };
  }
  if (error.kind === 'rateLimited') {
    return {
      icon: 'hourglass',
      title: error.message,
      message: `It resets at ${formatTime(error.resetAt)}.`,
    };
  }
  const description = DESCRIPTIONS[error.kind];
  if (description) {
    const {icon, advice} = description;
    return {icon, title: error.message, message: advice};
  }
  const title = TITLES[error.kind] ?? 'Could not load this';
  return {icon: 'alert', title, message: error.message};
}

/** Returns the `{icon, text}` of the banner above cached data from `updatedAt`. */
export function describeStaleData(error, source, updatedAt) {
  if (error.kind === 'rateLimited') {
    return {icon: 'hourglass', text: getErrorText(error)};
  }
  const isOffline =
    error.kind === 'offline' ||
    error.kind === 'timeout' ||
    (source === 'feed' && error.isUnreachable);
  return {
    icon: isOffline ? 'cloud-offline' : 'alert',
    text: `${isOffline ? 'Offline' : error.message} · updated ${formatTime(updatedAt)}`,
  };
}

/** Returns an error as one line. */
export function getErrorText(error) {
  return error.kind === 'rateLimited'
    ? `Rate limit reached · resets at ${formatTime(error.resetAt)}`
    : error.message;
}

/** Returns the `{label, onPress}` that resolves `error`, or undefined. */
export function getErrorAction(error, {openSignIn, openInBrowser}) {
  if (error.kind === 'permission') {
    return {label: 'Sign in again', onPress: openSignIn};
  }
  if (error.kind === 'signedOut' || error.kind === 'unauthorized') {
    return {label: 'Sign in', onPress: openSignIn};
  }
  if (error.actionUrl) {
    return {
      label: 'Open on GitHub',
      onPress: () => openInBrowser(error.actionUrl),
    };
  }
  return undefined;
}
