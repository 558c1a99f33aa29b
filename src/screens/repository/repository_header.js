import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/avatar';
import Button from '../../components/controls/button';
import Touchable from '../../components/controls/touchable';
import StarButton from '../../components/star_button';
import StarReason from '../../components/star_reason';
import Tag from '../../components/tag';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {useSummaryIndex} from '../../hooks/use_summary_index';
import {GUTTER} from '../../theme/tokens';
import LanguageBar from './language_bar';
import RepositoryFacts from './repository_facts';
import RepositoryLinks from './repository_links';

function listMarks(repository) {
  return [
    repository.private && {icon: 'lock', label: 'Private'},
    repository.fork && {icon: 'repo-forked', label: 'Fork'},
    repository.archived && {
      icon: 'archive',
      label: 'Archived',
      isAccented: true,
    },
  ].filter(Boolean);
}

function RepositoryHeader({repository, bytesByLanguage}) {
  const navigation = useNavigation();
  const {stars} = useStore();
  const {id: repoId, full_name: repoFullName, owner} = repository;
  // Matched on the device, so that the feed never learns which repository is open.
  const findSummary = useSummaryIndex();
  const summary = !repository.private && findSummary({repoId, repoFullName});
  const reason = stars.notes.getRecord(repoId)?.reason;
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Touchable
          dimsOnPress
          role="link"
          aria-label={`${repoFullName}, open the owner’s profile`}
          onPress={() => navigation.push('User', {login: owner.login})}
          style={styles.owner}>
          <Avatar login={owner.login} url={owner.avatar_url} size={44} />
          <View style={styles.names}>
            <Text variant="meta" weight="medium" color="accentText">
              {owner.login}
            </Text>
            <Text variant="title">{repository.name}</Text>
          </View>
        </Touchable>
        {listMarks(repository).map(mark => (
          <Tag key={mark.label} {...mark} />
        ))}
      </View>
      {Boolean(repository.description) && (
        <Text selectable>{repository.description}</Text>
      )}
      <StarReason reason={reason} />
      <RepositoryFacts repository={repository} />
      {bytesByLanguage && <LanguageBar bytesByLanguage={bytesByLanguage} />}
      <RepositoryLinks repository={repository} />
      <View style={styles.actions}>
        <StarButton
          repoFullName={repoFullName}
          repoId={repoId}
          isPrivate={repository.private}
          style={styles.action}
        />
        {summary && (
          <Button
            icon="graph"
            label="Insight"
            onPress={() =>
              navigation.push('Insight', {repoFullName: summary.repoFullName})
            }
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingHorizontal: GUTTER, paddingVertical: 16},
  identity: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
  owner: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 12,
    maxWidth: '100%',
  },
  names: {flexShrink: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1},
});

export default observer(RepositoryHeader);
