import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import GroupHeader from '../../components/cells/group_header';
import Divider from '../../components/divider';
import StarSheet from '../../components/sheets/star_sheet';
import ResourceFallback from '../../components/states/resource_fallback';
import ResourceList from '../../components/states/resource_list';
import {useStore} from '../../hooks/use_store';
import {useSummaryIndex} from '../../hooks/use_summary_index';
import {buildStarSections, filterStarSections} from '../../utils/star_sections';
import MoveSheet from './move_sheet';
import StarListRow from './star_list_row';
import {useStarListing} from './use_star_listing';

// Each keystroke redraws every mounted row, so none is mounted off screen while
// the user types. Scrolling dismisses the keyboard, which restores the margin.
const DRAW_DISTANCE = {typing: 0, scrolling: 250};
const RECYCLE_POOL_SIZE = 2;

function getEmptyState(query, navigation) {
  if (query !== '') {
    return {
      icon: 'search',
      title: `No star matches “${query}”`,
      message: 'Try a word from the repository’s name or from your reason.',
    };
  }
  return {
    icon: 'star',
    title: 'No stars yet',
    message: 'Star a repository with a reason, and find it here months later.',
    action: {
      label: 'Browse Trending',
      variant: 'primary',
      onPress: () => navigation.navigate('TrendingTab'),
    },
  };
}

function RowDivider({leadingItem, trailingItem}) {
  const isBetweenStars =
    leadingItem.type === 'star' && trailingItem.type === 'star';
  return isBetweenStars ? <Divider /> : null;
}

function StarList({query, isTyping}) {
  const {stars: starsStore} = useStore();
  const navigation = useNavigation();
  const listing = useStarListing();
  const findSummary = useSummaryIndex();
  const listRef = useRef(null);
  // `row` stays set while its sheet slides away.
  const [editor, setEditor] = useState({sheet: null, row: null});
  const openSheet = useCallback((sheet, row) => setEditor({sheet, row}), []);
  const closeSheet = () => setEditor(({row}) => ({sheet: null, row}));

  const stars = listing.items;
  const notes = starsStore.notes.items;
  const groups = starsStore.groups.items;
  const sections = useMemo(
    () => buildStarSections({stars, notes, groups}),
    [stars, notes, groups],
  );
  const items = useMemo(
    () => filterStarSections(sections, query),
    [sections, query],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  // A stable function lets FlashList skip the rows that a keystroke or a new page leaves in place.
  const renderItem = useCallback(
    ({item}) =>
      item.type === 'header' ? (
        <GroupHeader title={item.title} count={item.count} />
      ) : (
        <StarListRow
          row={item}
          summary={findSummary(item)}
          listing={listing}
          onOpenSheet={openSheet}
        />
      ),
    [findSummary, listing, openSheet],
  );

  // Notes have rows without a listing, so the list alone would hide that it failed or is loading.
  const listingState = !listing.hasData && items.length > 0 && (
    <ResourceFallback resource={listing} isCompact />
  );

  return (
    <>
      <ResourceList
        listRef={listRef}
        resource={listing}
        items={items}
        header={listing.error ? listingState : null}
        footer={listing.error ? null : listingState}
        empty={getEmptyState(query, navigation)}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ItemSeparatorComponent={RowDivider}
        drawDistance={DRAW_DISTANCE[isTyping ? 'typing' : 'scrolling']}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        keyboardDismissMode="on-drag"
      />
      {editor.row && (
        <>
          <StarSheet
            isOpen={editor.sheet === 'reason'}
            onClose={closeSheet}
            repository={editor.row}
          />
          <MoveSheet
            isOpen={editor.sheet === 'group'}
            onClose={closeSheet}
            row={editor.row}
          />
        </>
      )}
    </>
  );
}

export default observer(StarList);
