import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {NARROW_WIDTH} from '../theme/tokens';
import {splitRepoFullName} from '../utils/repository_names';
import Avatar from './avatar';
import {SkeletonBlock} from './states/skeleton';
import Text from './text';

// The longest name that fits one line at the title's size, beside a score.
const SHORT_NAME_LENGTH = {narrow: 9, regular: 13};
const LARGE_FONT_SCALE = 1.3;
const AVATAR_SIZE = 44;

/**
 * The owner's avatar and name, and the repository's name as the page's heading.
 * `children` follow it, and go below it rather than break a short name or large text.
 */
export default function RepositoryTitle({repoFullName, children}) {
  const {owner, name} = splitRepoFullName(repoFullName);
  const {width, fontScale} = useWindowDimensions();
  const isShort =
    name.length <=
    SHORT_NAME_LENGTH[width < NARROW_WIDTH ? 'narrow' : 'regular'];
  const canWrap = isShort || fontScale > LARGE_FONT_SCALE;
  return (
    <View style={[styles.row, canWrap && styles.wrapping]}>
      <View style={[styles.row, styles.identity]}>
        <Avatar login={owner} size={AVATAR_SIZE} />
        <View style={styles.names}>
          <Text variant="meta" color="muted">
            {owner}
          </Text>
          <Text variant={isShort ? 'title' : 'section'} role="heading">
            {name}
          </Text>
        </View>
      </View>
      {children}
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
  row: {alignItems: 'center', flexDirection: 'row', gap: 12},
  wrapping: {flexWrap: 'wrap'},
  identity: {flexGrow: 1, flexShrink: 1},
  names: {flexShrink: 1},
  skeletonLines: {flex: 1, gap: 8},
});
