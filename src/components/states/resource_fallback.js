import {observer} from 'mobx-react-lite';
import ErrorState from './error_state';
import {RowsSkeleton} from './skeleton';

/** What to draw while `resource` has no data: its error, or else `skeleton`. */
function ResourceFallback({resource, skeleton = <RowsSkeleton />, isCompact}) {
  if (!resource.error) {
    return skeleton;
  }
  return (
    <ErrorState
      error={resource.error}
      source={resource.request.source}
      onRetry={resource.refresh}
      isCompact={isCompact}
    />
  );
}

export default observer(ResourceFallback);
