import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {getCommitAuthor, splitCommitMessage} from '../../utils/commits';
import {formatAge, formatTimeAgo} from '../../utils/dates';
import {abbreviateSha} from '../../utils/refs';
import CommitAvatar from '../commit_avatar';
import Touchable from '../controls/touchable';
import Text from '../text';

/** A REST commit, which it opens. */
function CommitRow({repoFullName, commit}) {
  const navigation = useNavigation();
  const {subject} = splitCommitMessage(commit.commit.message);
  const {name, login, avatarUrl, date} = getCommitAuthor(commit);
  return (
    <Touchable
      aria-label={[subject, name, date && formatTimeAgo(date)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.push('Commit', {repoFullName, sha: commit.sha})}
      style={styles.row}>
      <Text weight="semibold" numberOfLines={2}>
        {subject}
      </Text>
      <View style={styles.byline}>
        <CommitAvatar login={login} avatarUrl={avatarUrl} />
        <View style={styles.facts}>
          <Text variant="meta" weight="medium" color="muted" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="meta" color="muted">
            {date && formatAge(date)}
          </Text>
        </View>
        <Text variant="code" color="muted">
          {abbreviateSha(commit.sha)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: 4, paddingHorizontal: GUTTER, paddingVertical: 12},
  byline: {alignItems: 'center', flexDirection: 'row', gap: 8},
  facts: {columnGap: 8, flex: 1, flexDirection: 'row', flexWrap: 'wrap'},
});

export default memo(CommitRow);
