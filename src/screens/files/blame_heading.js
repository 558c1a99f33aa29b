import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import CommitAvatar from '../../components/commit_avatar';
import Touchable from '../../components/controls/touchable';
import Text from '../../components/text';
import {TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatTimeAgo} from '../../utils/dates';

// GitHub rates a range's age from 1, the newest in the file, to 10.
const OLDEST_AGE = 10;

/** The commit that last changed the lines below, which it opens. */
function BlameHeading({repoFullName, range: {commit, age}}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {user, name, avatarUrl} = commit.author ?? {};
  const byline = `${user?.login ?? name ?? 'ghost'} · ${formatTimeAgo(commit.authoredDate)}`;
  const recency = {opacity: (OLDEST_AGE + 1 - age) / OLDEST_AGE};
  return (
    <Touchable
      aria-label={`${commit.messageHeadline}, ${byline}`}
      onPress={() => navigation.push('Commit', {repoFullName, sha: commit.oid})}
      style={styles.heading}>
      <View style={[styles.recency, recency]} />
      <CommitAvatar login={user?.login} avatarUrl={avatarUrl} size={20} />
      <View style={styles.text}>
        <Text variant="meta" weight="semibold" numberOfLines={1}>
          {commit.messageHeadline}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {byline}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    flexDirection: 'row',
    gap: 10,
    marginVertical: 4,
    minHeight: TARGET_SIZE,
    paddingRight: 12,
  },
  recency: {alignSelf: 'stretch', backgroundColor: colors.accent, width: 3},
  text: {flex: 1, paddingVertical: 4},
}));

export default memo(BlameHeading);
