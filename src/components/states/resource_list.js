import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useTheme} from '../../theme/use_theme';
import Button from '../controls/button';
import Divider from '../divider';
import EmptyState from './empty_state';
import ResourceBanner from './resource_banner';
import ResourceFallback from './resource_fallback';

// A filtered page can be too short to scroll, and so to ask for the next one.
const MINIMUM_ITEM_COUNT = 10;
// FlashList would otherwise keep the old first row in place and hide new rows above it.
const KEEP_SCROLL_OFFSET = {disabled: true};
// By default FlashList fills its first screen two rows at a time, with a layout pass for each pair.
const FIRST_DRAW = {initialDrawBatchSize: 16};

const PagingFooter = observer(function PagingFooter({resource}) {
  const {colors} = useTheme();
  if (!resource.hasMore) {
    return null;
  }
  return (
    <View style={styles.paging}>
      {resource.error ? (
        <Button label="Load more" onPress={resource.loadMore} />
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.muted} />
      )}
    </View>
  );
});

/**
 * A virtualized list with every state of `resource`, pull to refresh and paging.
 * `header` stays in all states. Other props go to the FlashList.
 *
 * @param {object} props
 * @param {Array} [props.items] Rows derived from the resource. Default: `resource.items`.
 * @param {object} props.empty The props of the EmptyState.
 * @param {object[]} [props.relatedResources] Share the banner and pull to refresh.
 */
function ResourceList({
  resource,
  items = resource.items,
  header,
  footer,
  empty,
  skeleton,
  relatedResources = [],
  listRef,
  onLoad,
  ...listProps
}) {
  const refreshControl = useRefreshControl(resource, ...relatedResources);
  // Rows beyond the screen wait until the first screen has been painted.
  const [isPainted, setIsPainted] = useState(false);
  const canLoadMore =
    resource.hasMore && !resource.isFetching && !resource.error;
  const needsMoreItems = canLoadMore && items.length < MINIMUM_ITEM_COUNT;

  useEffect(() => {
    if (needsMoreItems) {
      resource.loadMore();
    }
  }, [resource, needsMoreItems]);

  function handleLoad() {
    requestAnimationFrame(() => setTimeout(() => setIsPainted(true)));
    onLoad?.();
  }

  function renderEmpty() {
    if (!resource.hasData) {
      return <ResourceFallback resource={resource} skeleton={skeleton} />;
    }
    return resource.hasMore || !empty ? null : <EmptyState {...empty} />;
  }

  return (
    <>
      <ResourceBanner resource={resource} relatedResources={relatedResources} />
      <FlashList
        ref={listRef}
        data={items}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={items.length === 0 ? renderEmpty() : null}
        ListFooterComponent={
          <>
            <PagingFooter resource={resource} />
            {footer}
          </>
        }
        refreshControl={refreshControl}
        onEndReached={canLoadMore ? resource.loadMore : undefined}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        overrideProps={FIRST_DRAW}
        drawDistance={isPainted ? undefined : 0}
        onLoad={handleLoad}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({paging: {padding: 20}});

export default observer(ResourceList);
