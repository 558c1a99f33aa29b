import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CommitAvatar from '../../components/commit_avatar';
import Button from '../../components/controls/button';
import Chip from '../../components/controls/chip';
import ChangeCounts from '../../components/diff/change_counts';
import Tag from '../../components/tag';
import Text from '../../components/text';
import {useCopyText} from '../../hooks/use_copy_text';
import {GUTTER} from '../../theme/tokens';
import {getCommitAuthor, splitCommitMessage} from '../../utils/commits';
import {formatTime} from '../../utils/dates';
import {abbreviateSha} from '../../utils/refs';
import RepositoryLink from './repository_link';

const COLLAPSED_LINE_COUNT = 8;

function MessageBody({body}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = body.split('\n');
  const isCollapsed = !isExpanded && lines.length > COLLAPSED_LINE_COUNT;
  return (
    <>
      <Text selectable variant="summary">
        {isCollapsed ? lines.slice(0, COLLAPSED_LINE_COUNT).join('\n') : body}
      </Text>
      {isCollapsed && (
        <Button
          variant="link"
          label="Show the whole message"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export default function CommitHeading({repoFullName, commit}) {
  const navigation = useNavigation();
  const copyText = useCopyText();
  const {subject, body} = splitCommitMessage(commit.commit.message);
  const {name, login, avatarUrl, date} = getCommitAuthor(commit);
  return (
    <View style={styles.heading}>
      <View>
        <RepositoryLink repoFullName={repoFullName} />
        <Text selectable variant="title" role="heading">
          {subject}
        </Text>
      </View>
      {body !== '' && <MessageBody body={body} />}
      <View style={styles.line}>
        <CommitAvatar login={login} avatarUrl={avatarUrl} size={20} />
        <Text variant="summary" weight="semibold">
          {name}
        </Text>
        <Text variant="meta" color="muted">
          {date && formatTime(date)}
        </Text>
        <ChangeCounts {...commit.stats} />
        {commit.commit.verification?.verified && (
          <Tag icon="verified" label="Verified" />
        )}
      </View>
      <View style={styles.line}>
        <Chip
          icon="copy"
          label={abbreviateSha(commit.sha)}
          accessibilityLabel="Copy commit SHA"
          onPress={() => copyText(commit.sha)}
        />
        {commit.parents.map(({sha}) => (
          <Chip
            key={sha}
            icon="git-commit"
            label={`Parent ${abbreviateSha(sha)}`}
            onPress={() => navigation.push('Commit', {repoFullName, sha})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: 8,
    paddingBottom: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  line: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
