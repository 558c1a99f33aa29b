import {useStore} from '../../hooks/use_store';
import {encodePath} from '../../utils/urls';

/**
 * Returns the page of a Location on GitHub.
 *
 * @param {'tree' | 'blob'} view
 */
export function useWebUrl({repoFullName, ref = 'HEAD', path}, view) {
  const {config} = useStore();
  const segments = [repoFullName, view, ref, path].filter(Boolean);
  return `${config.githubWebUrl}/${encodePath(segments.join('/'))}`;
}
