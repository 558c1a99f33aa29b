import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import CodeSpans from '../../components/code_spans';
import Touchable from '../../components/controls/touchable';
import StateTag from '../../components/conversation/state_tag';
import Tag from '../../components/tag';
import Text from '../../components/text';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import {formatCount} from '../../utils/numbers';

export default function IssueHeading({repoFullName, issue}) {
  const navigation = useNavigation();
  return (
    <View style={styles.heading}>
      <Touchable
        dimsOnPress
        role="link"
        onPress={() => navigation.push('Repository', {repoFullName})}
        style={styles.repository}>
        <Text
          variant="summary"
          weight="medium"
          color="accentText"
          numberOfLines={1}>
          {repoFullName}
        </Text>
      </Touchable>
      <Text selectable variant="title" role="heading">
        <CodeSpans text={issue.title} />
      </Text>
      <View style={styles.facts}>
        <StateTag issue={issue} />
        {issue.type && <Tag label={issue.type.name} />}
        {issue.locked && <Tag icon="lock" label="Locked" />}
        {issue.comments > 0 && (
          <Text variant="meta" color="muted">
            {formatCount(issue.comments, 'comment')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingBottom: 8, paddingHorizontal: GUTTER},
  repository: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    minHeight: TARGET_SIZE,
    paddingBottom: 6,
    paddingTop: 12,
  },
  facts: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginTop: 10,
  },
});
