/** Returns the `{name, params}` of the screen that shows `url`, or null. */
export function getRouteForUrl(url, githubWebUrl) {
  const origin = [githubWebUrl, 'https://github.com'].find(each =>
    url.startsWith(`${each}/`),
  );
  if (!origin) {
    return null;
  }
  const [path] = url.slice(origin.length).split(/[?#]/);
  const [owner, name, ...rest] = path.split('/').filter(Boolean);
  return name && rest.length === 0
    ? {name: 'Repository', params: {repoFullName: `${owner}/${name}`}}
    : null;
}
