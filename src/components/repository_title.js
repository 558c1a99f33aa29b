import {StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../hooks/use_is_narrow';
import {splitRepoFullName} from '../utils/repository_names';
import Avatar from './avatar';
import {SkeletonBlock} from './states/skeleton';
import Text from './text';

// The longest name that fits one line at the title's size, beside a score.
const SHORT_NAME_LENGTH = {narrow: 9, regular: 13};
const AVATAR_SIZE = 44;

/** The owner's avatar and login, the repository's name as the page's heading, and then `children`. */
export default function RepositoryTitle({repoFullName, children}) {
  const {owner, name} = splitRepoFullName(repoFullName);
  const isNarrow = useIsNarrow();
  const isShort = name.length <= SHORT_NAME_LENGTH.regular;
  const fitsAsTitle = isNarrow
    ? name.length <= SHORT_NAME_LENGTH.narrow
    : isShort;
  const hasOwnLine = isNarrow && !isShort;
  const heading = (
    <Text variant={fitsAsTitle ? 'title' : 'section'} role="heading">
      {name}
    </Text>
  );
  return (
    <View style={styles.title}>
      <View style={[styles.row, isShort && styles.wrapping]}>
        <View style={[styles.row, styles.identity]}>
          <Avatar login={owner} size={AVATAR_SIZE} />
          <View style={styles.names}>
            <Text variant="meta" color="muted">
              {owner}
            </Text>
            {!hasOwnLine && heading}
          </View>
        </View>
        {children}
      </View>
      {hasOwnLine && heading}
    </View>
  );
}

export function TitleSkeleton({avatarSize = AVATAR_SIZE}) {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={avatarSize} height={avatarSize} />
      <View style={styles.skeletonLines}>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="55%" height={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {gap: 8},
  row: {alignItems: 'center', flexDirection: 'row', gap: 12},
  wrapping: {flexWrap: 'wrap'},
  identity: {flexGrow: 1, flexShrink: 1},
  names: {flexShrink: 1},
  skeletonLines: {flex: 1, gap: 8},
});
