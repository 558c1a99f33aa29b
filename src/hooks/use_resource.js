import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {createResource} from '../stores/models/Resource';
import {useStore} from './use_store';

const REFOCUS_MAX_AGE_MS = 30000;
const RATE_LIMIT_MARGIN_MS = 1000;

/**
 * Keeps `resource` current while its screen is focused: loads it on mount, after
 * a write, on reconnection, on return to the app and when a rate limit resets, and
 * cancels it on leave. The calling component must be an `observer`.
 */
function useRevalidation(resource) {
  const {connection} = useStore();
  const isFocused = useIsFocused();
  const revision = connection.getRevision(resource.request?.source);
  const lastLoad = useRef({});

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const isCurrent =
      lastLoad.current.resource === resource &&
      lastLoad.current.revision === revision &&
      Date.now() - lastLoad.current.time < REFOCUS_MAX_AGE_MS;
    if (!isCurrent) {
      lastLoad.current = {resource, revision, time: Date.now()};
      resource.load();
    }
    return () => {
      if (resource.isFetching || resource.error) {
        lastLoad.current = {};
      }
      resource.cancel();
    };
  }, [resource, revision, isFocused]);

  const resetAt = resource.error?.resetAt;
  useEffect(() => {
    if (!isFocused || !(resetAt > Date.now())) {
      return undefined;
    }
    const delayMs = resetAt - Date.now() + RATE_LIMIT_MARGIN_MS;
    const timer = setTimeout(resource.load, delayMs);
    return () => clearTimeout(timer);
  }, [resource, resetAt, isFocused]);
}

/**
 * Returns the Resource of `request`, which may be a new object on each render.
 * Pass null to wait for another value. The calling component must be an `observer`.
 */
export function useResource(request) {
  const {api, session} = useStore();
  const accountId = request?.source === 'github' ? session.accountId : null;
  const resource = useMemo(
    () => createResource(api, request || null),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` identifies the request, and each account has its own data.
    [api, request?.source, request?.key, accountId],
  );
  useRevalidation(resource);
  return resource;
}
