import {StyleSheet, View} from 'react-native';
import {splitRepoFullName} from '../utils/repository_names';
import Avatar from './avatar';
import Text from './text';

/** The owner's avatar, then `owner/name` with the name in bold. */
export default function RepositoryName({
  repoFullName,
  avatarUrl,
  numberOfLines = 2,
  style,
}) {
  const {owner, name} = splitRepoFullName(repoFullName);
  return (
    <View style={[styles.row, style]}>
      <Avatar login={owner} url={avatarUrl} style={styles.avatar} />
      <Text
        variant="rowTitle"
        color="muted"
        numberOfLines={numberOfLines}
        style={styles.name}>
        {owner}/
        <Text variant="inherit" weight="semibold">
          {name}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexShrink: 1, gap: 8},
  avatar: {marginTop: 1},
  name: {flexShrink: 1},
});
