import {useEffect} from 'react';
import {createStarsRequest} from '../../api/github/stars';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';

/**
 * Returns the resource of all stars, and reconciles the notes with each complete
 * listing. The calling component must be an `observer`.
 */
export function useStarListing() {
  const {stars, messages} = useStore();
  const resource = useResource(createStarsRequest());
  const {isComplete} = resource;

  useEffect(() => {
    if (isComplete) {
      stars.reconcileListing(resource).catch(messages.showError);
    }
  }, [stars, messages, resource, isComplete]);

  return resource;
}
