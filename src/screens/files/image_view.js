import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {ScrollView, View} from 'react-native';
import {createBitmapRequest} from '../../api/github/contents';
import LoadedImage from '../../components/markdown/loaded_image';
import EmptyState from '../../components/states/empty_state';
import ResourceView from '../../components/states/resource_view';
import {SkeletonBlock, SkeletonFrame} from '../../components/states/skeleton';
import Text from '../../components/text';
import {useResource} from '../../hooks/use_resource';
import {DARK_COLORS, GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {getBaseName} from '../../utils/file_paths';
import {prepareSvg} from '../../utils/markdown/svg';
import {formatBytes} from '../../utils/numbers';

const MAX_ZOOM_SCALE = 6;
const UNREADABLE_IMAGE = (
  <EmptyState
    icon="image"
    title="This image cannot be shown"
    message="It is damaged, or its format is not the one in its name."
  />
);

function ImageView({image, file}) {
  const styles = useStyles();
  const {width, height} = image;
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      contentContainerStyle={styles.page}>
      <View style={styles.canvas}>
        <View
          accessible
          role="img"
          aria-label={getBaseName(file.path)}
          style={[styles.image, {aspectRatio: width / height, width}]}>
          <LoadedImage image={image} fallback={UNREADABLE_IMAGE} />
        </View>
      </View>
      <Text variant="meta" color="muted" style={styles.caption}>
        {Math.round(width)} × {Math.round(height)} · {formatBytes(file.size)}
      </Text>
    </ScrollView>
  );
}

export function SvgView({file, text}) {
  const image = useMemo(() => prepareSvg(text), [text]);
  return image ? <ImageView image={image} file={file} /> : UNREADABLE_IMAGE;
}

export const BitmapView = observer(function BitmapView({location, file}) {
  const resource = useResource(
    createBitmapRequest(location.repoFullName, file),
  );
  if (resource.hasData) {
    return <ImageView image={resource.data} file={file} />;
  }
  if (resource.error?.kind === 'malformed') {
    return UNREADABLE_IMAGE;
  }
  return (
    <ResourceView
      resource={resource}
      skeleton={
        <SkeletonFrame>
          <SkeletonBlock height={220} />
        </SkeletonFrame>
      }
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  page: {gap: 12, padding: GUTTER},
  // In a column, Yoga would derive the image's height from its width before `maxWidth`.
  canvas: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    justifyContent: 'center',
    padding: 12,
  },
  // A middle grey shows both dark and light artwork on a transparent background.
  image: {backgroundColor: DARK_COLORS.muted, maxWidth: '100%'},
  caption: {textAlign: 'center'},
}));
