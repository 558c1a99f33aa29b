import {observer} from 'mobx-react-lite';
import {createRefAndPathRequest} from '../../api/github/branches';
import ResourceView from '../../components/states/resource_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useRepository} from '../../hooks/use_repository';
import {useResource} from '../../hooks/use_resource';
import {isCommitSha, splitRefAndPath} from '../../utils/refs';

/** Returns `{ref, path}` when the params settle them without a request, or else null. */
function splitParams({ref, path = '', refAndPath}) {
  if (!refAndPath) {
    return {ref, path};
  }
  const [firstSegment] = refAndPath.split('/');
  const isWholeRef =
    firstSegment === refAndPath ||
    firstSegment === 'HEAD' ||
    isCommitSha(firstSegment);
  return isWholeRef ? splitRefAndPath(refAndPath, [firstSegment]) : null;
}

/**
 * Calls `children(location)` with the Location of a route's `params`, which hold
 * `ref` and `path`, or the `refAndPath` of a link.
 */
function LocationResolver({params, children}) {
  const {repoFullName, refAndPath} = params;
  const givenParts = splitParams(params);
  const repository = useRepository(givenParts ? null : repoFullName);
  const knownParts =
    givenParts ??
    (repository.hasData
      ? splitRefAndPath(refAndPath, [repository.data.default_branch])
      : null);
  const lookup = useResource(
    !knownParts && repository.hasData
      ? createRefAndPathRequest(repoFullName, refAndPath)
      : null,
  );
  const parts = knownParts ?? lookup.data;
  if (!parts) {
    return (
      <ResourceView
        resource={repository.hasData ? lookup : repository}
        skeleton={<LinesSkeleton />}
      />
    );
  }
  const ref = parts.ref === 'HEAD' ? undefined : parts.ref;
  return children({repoFullName, ref, path: parts.path});
}

export default observer(LocationResolver);
