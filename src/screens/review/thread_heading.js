import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import Tag from '../../components/tag';
import Text from '../../components/text';
import {TARGET_SIZE} from '../../theme/tokens';
import {getLogin} from '../../utils/issue_text';
import {formatCount} from '../../utils/numbers';

/** Says that a thread is resolved, outdated or on a whole file, and folds it. */
export default function ThreadHeading({thread, state, isExpanded, onToggle}) {
  const {isOutdated, isFileLevel, comments} = thread;
  const isResolved = Boolean(state?.isResolved);
  const commentCount = formatCount(comments.length, 'comment');
  const title = isResolved
    ? `Resolved by ${getLogin(state.resolvedBy)}`
    : `${commentCount}${isFileLevel ? ' on this file' : ''}`;
  return (
    <Touchable
      dimsOnPress
      aria-label={isOutdated ? `${title}, outdated` : title}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.heading}>
      <Icon
        name={isResolved ? 'check-circle' : 'comment-discussion'}
        color={isResolved ? 'success' : 'muted'}
      />
      <Text variant="meta" weight="medium" color="muted" style={styles.title}>
        {title}
      </Text>
      <View>{isOutdated && <Tag isAccented label="Outdated" />}</View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET_SIZE,
  },
  title: {flex: 1},
});
