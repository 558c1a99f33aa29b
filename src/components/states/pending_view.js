import ResourceView from './resource_view';
import {DetailSkeleton} from './skeleton';

/** The loading or error state of `resource`, for a screen that draws the content itself. */
export default function PendingView({resource, skeleton = <DetailSkeleton />}) {
  return (
    <ResourceView resource={resource} skeleton={skeleton}>
      {() => skeleton}
    </ResourceView>
  );
}
