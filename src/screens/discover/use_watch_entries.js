import {createSummariesRequest} from '../../api/feed';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {getSummaryIndex} from '../../hooks/use_summary_index';
import {getWatchEntries} from '../../utils/watch_changes';

export const EMPTY_WATCHLIST = {
  icon: 'eye',
  title: 'Nothing watched yet',
  message:
    'Tap the eye on a repository to follow its rank and score from here.',
};

/** Returns the watchlist's `entries`, and the `resource` that their standings come from. */
export function useWatchEntries() {
  const {items} = useStore().watchlist;
  const resource = useResource(
    items.length > 0 ? {...createSummariesRequest(), maxAgeMs: 0} : null,
  );
  return {resource, entries: getWatchEntries(items, getSummaryIndex(resource))};
}
