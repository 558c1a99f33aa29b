import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet} from 'react-native';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import ResourceBanner from './resource_banner';
import ResourceFallback from './resource_fallback';
import {DetailSkeleton} from './skeleton';

/**
 * Draws every state of `resource`, calling `children(data)` once it has data.
 *
 * @param {object} props
 * @param {'page' | 'fill' | 'section'} [props.layout] `page` scrolls and has pull to
 *   refresh; `fill` leaves scrolling to the content; `section` is one part of a page,
 *   with a compact error and no banner.
 */
function ResourceView({
  resource,
  layout = 'page',
  skeleton = <DetailSkeleton />,
  children,
}) {
  const refreshControl = useRefreshControl(resource);
  const content = resource.hasData ? (
    children(resource.data)
  ) : (
    <ResourceFallback
      resource={resource}
      skeleton={skeleton}
      isCompact={layout === 'section'}
    />
  );
  if (layout === 'section') {
    return content;
  }
  return (
    <>
      <ResourceBanner resource={resource} />
      {layout === 'fill' && resource.hasData ? (
        content
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}>
          {content}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({page: {paddingBottom: 24}});

export default observer(ResourceView);
