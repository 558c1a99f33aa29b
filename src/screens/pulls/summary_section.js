import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import GroupHeader from '../../components/cells/group_header';
import ListRow from '../../components/cells/list_row';
import ResourceView from '../../components/states/resource_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import Text from '../../components/text';
import {GUTTER} from '../../theme/tokens';

const FIRST_ROW_COUNT = 5;
// The rows are not virtualized, so a long section opens in steps.
const MORE_ROW_COUNT = 25;

/** A titled group of `items` from `resource`, the first few of them at once. `footer` follows them. */
function SummarySection({
  title,
  resource,
  items,
  renderItem,
  emptyText,
  footer,
}) {
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const nextCount = Math.min(items.length - rowCount, MORE_ROW_COUNT);
  return (
    <>
      <GroupHeader title={title} count={items.length || undefined} />
      <ResourceView
        resource={resource}
        layout="section"
        skeleton={<LinesSkeleton lineCount={2} />}>
        {() => (
          <View style={styles.rows}>
            {items.slice(0, rowCount).map(renderItem)}
            {items.length === 0 && Boolean(emptyText) && (
              <Text variant="summary" color="muted" style={styles.empty}>
                {emptyText}
              </Text>
            )}
            {nextCount > 0 && (
              <ListRow
                icon="chevron-down"
                iconColor="accentText"
                title={`Show ${nextCount} more`}
                titleColor="accentText"
                trailing={null}
                onPress={() => setRowCount(rowCount + nextCount)}
              />
            )}
            {footer}
          </View>
        )}
      </ResourceView>
    </>
  );
}

const styles = StyleSheet.create({
  rows: {paddingVertical: 4},
  empty: {paddingHorizontal: GUTTER, paddingVertical: 12},
});

export default observer(SummarySection);
