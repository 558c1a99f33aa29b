import {observer} from 'mobx-react-lite';
import {ApiError} from '../../api/api_error';
import {useErrorAction} from '../../hooks/use_error_action';
import {useStore} from '../../hooks/use_store';
import {describeStaleData} from '../../utils/error_descriptions';
import Banner from './banner';

/** Of the resources that have data, returns the first that failed to reload, or else the first. */
function findReportedResource(resources) {
  const shownResources = resources.filter(resource => resource.hasData);
  return shownResources.find(resource => resource.error) ?? shownResources[0];
}

/** Says why the data of `resource` or of `relatedResources` is not current. Draws nothing when it is. */
function ResourceBanner({resource: mainResource, relatedResources = []}) {
  const {connection} = useStore();
  const resource = findReportedResource([mainResource, ...relatedResources]);
  const error = connection.isOnline ? resource?.error : new ApiError('offline');
  const action = useErrorAction(error);
  if (!resource) {
    return null;
  }
  if (error) {
    const {request, updatedAt} = resource;
    const canRetry = connection.isOnline && error.kind !== 'rateLimited';
    return (
      <Banner
        {...describeStaleData(error, request.source, updatedAt)}
        action={
          action ?? (canRetry && {label: 'Retry', onPress: resource.refresh})
        }
      />
    );
  }
  if (resource.pages.some(page => page.entry.isPartial)) {
    return (
      <Banner
        icon="shield-lock"
        text="Organizations that require single sign-on are left out"
      />
    );
  }
  return null;
}

export default observer(ResourceBanner);
