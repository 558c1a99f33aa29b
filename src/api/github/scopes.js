const PARENT_SCOPES = {
  public_repo: ['repo'],
  notifications: ['repo'],
  'user:follow': ['user'],
  'read:user': ['user'],
  'read:org': ['write:org', 'admin:org'],
};

/** Parses a comma-separated scope header. */
export function parseScopes(header = '') {
  return header.split(/[,\s]+/).filter(Boolean);
}

/** @param {string[] | null} grantedScopes Null for a fine-grained token, whose permissions are unknown. */
export function hasScope(grantedScopes, scope) {
  return (
    grantedScopes === null ||
    [scope, ...(PARENT_SCOPES[scope] ?? [])].some(candidate =>
      grantedScopes.includes(candidate),
    )
  );
}
