import {isThisYear} from 'date-fns/isThisYear';
import {StyleSheet, View} from 'react-native';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import {formatDate} from '../../utils/dates';
import ActionMenu from '../controls/action_menu';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import RepositoryName from '../repository_name';
import StarReason from '../star_reason';
import Text from '../text';

/**
 * A star with its reason and summary. `actions` open on a long press, or from the row's menu button.
 *
 * @param {{row: import('../../utils/star_sections').StarRow, summary?: string}} props
 */
export default function StarRow({row, summary, actions, onPress}) {
  const datePattern = isThisYear(new Date(row.starredAt))
    ? 'MMM d'
    : 'MMM yyyy';
  const date = formatDate(row.starredAt, datePattern);
  const menuLabel = `Actions for ${row.repoFullName}`;
  const description = [
    row.repoFullName,
    row.isPrivate && 'private',
    row.reason && `reason: ${row.reason}`,
    summary,
    row.isOrphaned ? 'no longer starred' : `starred ${date}`,
  ];
  return (
    <View>
      <ActionMenu opensOnLongPress label={menuLabel} actions={actions}>
        <Touchable
          aria-label={description.filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.row}>
          <View style={styles.heading}>
            <RepositoryName repoFullName={row.repoFullName} numberOfLines={4} />
            {row.isPrivate && (
              <Icon name="lock" size={13} style={styles.lock} />
            )}
            <Text
              variant="meta"
              color="muted"
              maxFontSizeMultiplier={1.3}
              style={styles.date}>
              {date}
            </Text>
          </View>
          <StarReason reason={row.reason} />
          {Boolean(summary) && (
            <Text variant="summary" color="muted" numberOfLines={3}>
              {summary}
            </Text>
          )}
        </Touchable>
      </ActionMenu>
      <View style={styles.menu}>
        <ActionMenu label={menuLabel} actions={actions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 6, paddingHorizontal: GUTTER, paddingVertical: 12},
  heading: {flexDirection: 'row', gap: 6, paddingRight: TARGET_SIZE - 14},
  lock: {marginTop: 5},
  date: {flexShrink: 0, marginLeft: 'auto', paddingTop: 2},
  menu: {position: 'absolute', right: 6, top: 1},
});
