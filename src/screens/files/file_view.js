import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {createLargeTextRequest} from '../../api/github/contents';
import Banner from '../../components/states/banner';
import ResourceBanner from '../../components/states/resource_banner';
import ResourceView from '../../components/states/resource_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useResource} from '../../hooks/use_resource';
import {isBinary} from '../../utils/contents';
import FileHeader from './file_header';
import FileNotice, {MAX_VIEWABLE_BYTES} from './file_notice';
import {BitmapView} from './image_view';
import TextView from './text_view';

/** The Content that `resource` holds, when it is not a directory. */
function FileView({location, resource, fullscreen}) {
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(resource);
  const file = resource.data;
  const [isLargeFileRequested, setIsLargeFileRequested] = useState(false);
  const largeText = useResource(
    isLargeFileRequested
      ? createLargeTextRequest(location.repoFullName, file)
      : null,
  );
  const isLargeBinary = largeText.hasData && isBinary(largeText.data);
  const text = isLargeBinary ? undefined : (file.text ?? largeText.data);

  function renderBody() {
    if (file.kind === 'image' && file.size <= MAX_VIEWABLE_BYTES) {
      return <BitmapView location={location} file={file} />;
    }
    if (isLargeFileRequested && !largeText.hasData) {
      return <ResourceView resource={largeText} skeleton={<LinesSkeleton />} />;
    }
    return (
      <FileNotice
        location={location}
        file={isLargeBinary ? {...file, kind: 'binary'} : file}
        onLoad={() => setIsLargeFileRequested(true)}
      />
    );
  }

  return (
    <>
      <ResourceBanner resource={resource} />
      {file.path !== location.path && (
        <Banner
          icon="file-symlink-file"
          text={`Symbolic link to ${file.path}`}
          action={{
            label: 'Open',
            onPress: () =>
              navigation.push('Path', {...location, path: file.path}),
          }}
        />
      )}
      {file.isUtf8 === false && (
        <Banner text="Not UTF-8 · read-only, shown as Latin-1" />
      )}
      {text ? (
        <TextView
          location={location}
          file={file}
          text={text}
          fullscreen={fullscreen}
          refreshControl={refreshControl}
        />
      ) : (
        <>
          <FileHeader location={location} file={file} />
          {renderBody()}
        </>
      )}
    </>
  );
}

export default observer(FileView);
