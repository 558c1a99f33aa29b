import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createContentRequest} from '../../api/github/contents';
import ScreenHeader from '../../components/header/screen_header';
import PendingView from '../../components/states/pending_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useDeferredHasData} from '../../hooks/use_deferred_has_data';
import {useResource} from '../../hooks/use_resource';
import {getBaseName} from '../../utils/file_paths';
import DirectoryView from './directory_view';
import FileView from './file_view';
import LocationResolver from './location_resolver';
import MissingPath from './missing_path';
import PathBar from './path_bar';
import {useFullscreen} from './use_fullscreen';

const PathContent = observer(function PathContent({location}) {
  const resource = useResource(createContentRequest(location));
  const hasData = useDeferredHasData(resource);
  const fullscreen = useFullscreen(
    ['text', 'large'].includes(resource.data?.kind),
  );
  const insets = useSafeAreaInsets();

  function renderContent() {
    if (!hasData) {
      return (
        <>
          <ScreenHeader
            title={getBaseName(location.path || location.repoFullName)}
          />
          {resource.error?.kind === 'notFound' ? (
            <MissingPath location={location} />
          ) : (
            <PendingView resource={resource} skeleton={<LinesSkeleton />} />
          )}
        </>
      );
    }
    // The root of an empty repository is cached as null.
    if (resource.data === null || resource.data.kind === 'directory') {
      return <DirectoryView location={location} resource={resource} />;
    }
    return (
      <FileView
        key={resource.data.sha}
        location={location}
        resource={resource}
        fullscreen={fullscreen}
      />
    );
  }

  return (
    <>
      {fullscreen.isActive ? (
        <View style={{height: insets.top}} />
      ) : (
        <PathBar location={location} />
      )}
      {renderContent()}
    </>
  );
});

/** Whatever a path holds: a directory, a file, a symlink or a submodule. */
export default function Path({route: {params}}) {
  return (
    <LocationResolver params={params}>
      {location => <PathContent location={location} />}
    </LocationResolver>
  );
}
