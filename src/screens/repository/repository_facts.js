import {StyleSheet, View} from 'react-native';
import IconLabel from '../../components/icon_label';
import {formatAge, formatTimeAgo} from '../../utils/dates';
import {formatCompactNumber, formatCount} from '../../utils/numbers';

function describeCount(icon, count, singular, plural) {
  return {
    icon,
    text: formatCompactNumber(count),
    label: formatCount(count, singular, plural),
  };
}

function listFacts(repository) {
  const {pushed_at: pushedAt} = repository;
  const licenseId = repository.license?.spdx_id;
  return [
    describeCount('star', repository.stargazers_count, 'star'),
    describeCount('repo-forked', repository.forks_count, 'fork'),
    describeCount(
      'issue-opened',
      repository.open_issues_count,
      'open issue or pull request',
      'open issues and pull requests',
    ),
    licenseId &&
      licenseId !== 'NOASSERTION' && {
        icon: 'law',
        text: licenseId,
        label: `${licenseId} license`,
      },
    pushedAt && {
      icon: 'history',
      text: formatAge(pushedAt),
      label: `Last push ${formatTimeAgo(pushedAt)}`,
    },
  ].filter(Boolean);
}

export default function RepositoryFacts({repository}) {
  return (
    <View style={styles.facts}>
      {listFacts(repository).map(({icon, text, label}) => (
        <View key={icon} accessible aria-label={label}>
          <IconLabel icon={icon}>{text}</IconLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {columnGap: 14, flexDirection: 'row', flexWrap: 'wrap', rowGap: 4},
});
