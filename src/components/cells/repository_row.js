import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {formatAge} from '../../utils/dates';
import {formatCompactNumber} from '../../utils/numbers';
import Touchable from '../controls/touchable';
import IconLabel from '../icon_label';
import LanguageLabel from '../language_label';
import RepositoryName from '../repository_name';
import Text from '../text';

/** @param {{repository: object}} props A repository in GitHub's REST shape. */
function RepositoryRow({repository}) {
  const navigation = useNavigation();
  const repoFullName = repository.full_name;
  return (
    <Touchable
      onPress={() => navigation.push('Repository', {repoFullName})}
      style={styles.row}>
      <RepositoryName
        repoFullName={repoFullName}
        avatarUrl={repository.owner?.avatar_url}
      />
      {Boolean(repository.description) && (
        <Text variant="summary" numberOfLines={3}>
          {repository.description}
        </Text>
      )}
      <View style={styles.facts}>
        <LanguageLabel language={repository.language} />
        <IconLabel icon="star">
          {formatCompactNumber(repository.stargazers_count)}
        </IconLabel>
        {repository.pushed_at && (
          <IconLabel icon="history">
            {formatAge(repository.pushed_at)}
          </IconLabel>
        )}
        {repository.private && <IconLabel icon="lock">Private</IconLabel>}
        {repository.fork && <IconLabel icon="repo-forked">Fork</IconLabel>}
        {repository.archived && <IconLabel icon="archive">Archived</IconLabel>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: 4, paddingHorizontal: GUTTER, paddingVertical: 12},
  facts: {columnGap: 14, flexDirection: 'row', flexWrap: 'wrap', marginTop: 2},
});

export default memo(RepositoryRow);
