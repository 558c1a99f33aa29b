import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {formatAge, formatTimeAgo} from '../../utils/dates';
import {getIssueRoute, getIssueState} from '../../utils/issue_states';
import {getLogin} from '../../utils/issue_text';
import {formatCompactNumber, formatCount} from '../../utils/numbers';
import CodeSpans from '../code_spans';
import Touchable from '../controls/touchable';
import LabelTag from '../conversation/label_tag';
import Icon from '../icon';
import IconLabel from '../icon_label';
import Text from '../text';

const MAX_LABEL_COUNT = 4;

/** A REST issue or pull request, which it opens. A search result needs no `repoFullName`. */
function IssueRow({repoFullName, issue, showsRepository}) {
  const navigation = useNavigation();
  const route = getIssueRoute(issue, repoFullName);
  const state = getIssueState(issue);
  const {labels = [], comments: commentCount} = issue;
  const repositoryPrefix = showsRepository
    ? `${route.params.repoFullName} `
    : '';
  const byline = `${repositoryPrefix}#${issue.number} · ${getLogin(issue.user)}`;
  const description = [
    issue.title,
    state.label,
    byline,
    formatTimeAgo(issue.created_at),
    ...labels.map(label => label.name),
    commentCount > 0 && formatCount(commentCount, 'comment'),
  ];
  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      onPress={() => navigation.push(route.name, route.params)}
      style={styles.row}>
      <Icon
        name={state.icon}
        size={18}
        color={state.color}
        style={styles.icon}
      />
      <View style={styles.content}>
        <Text variant="rowTitle" weight="semibold" numberOfLines={3}>
          <CodeSpans text={issue.title} />
        </Text>
        <Text variant="meta" color="muted" numberOfLines={2}>
          {byline} · {formatAge(issue.created_at)}
        </Text>
        {labels.length > 0 && (
          <View style={styles.labels}>
            {labels.slice(0, MAX_LABEL_COUNT).map(label => (
              <LabelTag key={label.name} label={label} />
            ))}
            {labels.length > MAX_LABEL_COUNT && (
              <Text variant="meta" color="muted">
                +{labels.length - MAX_LABEL_COUNT}
              </Text>
            )}
          </View>
        )}
      </View>
      {commentCount > 0 && (
        <View style={styles.comments}>
          <IconLabel icon="comment">
            {formatCompactNumber(commentCount)}
          </IconLabel>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  icon: {marginTop: 2},
  content: {flex: 1, gap: 2},
  labels: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    marginTop: 4,
  },
  comments: {alignSelf: 'flex-start', marginTop: 2},
});

export default memo(IssueRow);
