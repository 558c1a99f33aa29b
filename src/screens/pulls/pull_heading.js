import {StyleSheet, View} from 'react-native';
import CodeSpans from '../../components/code_spans';
import SegmentedControl from '../../components/controls/segmented_control';
import StateTag from '../../components/conversation/state_tag';
import ChangeCounts from '../../components/diff/change_counts';
import IconLabel from '../../components/icon_label';
import Text from '../../components/text';
import {GUTTER} from '../../theme/tokens';
import {formatCount} from '../../utils/numbers';
import {CHECK_STATES} from '../../utils/pulls/checks';

const TABS = [
  {value: 'summary', label: 'Summary'},
  {value: 'files', label: 'Files'},
  {value: 'commits', label: 'Commits'},
];

export default function PullHeading({pull, tab, onChangeTab}) {
  const {pullRequest, checkSummary} = pull;
  const checkState = CHECK_STATES[checkSummary?.state];
  return (
    <View style={styles.heading}>
      <Text selectable variant="title" role="heading">
        <CodeSpans text={pullRequest.title} />
      </Text>
      <View style={styles.facts}>
        <StateTag issue={pullRequest} />
        <Text variant="meta" color="muted">
          {formatCount(pullRequest.changed_files, 'file')}
        </Text>
        <ChangeCounts
          additions={pullRequest.additions}
          deletions={pullRequest.deletions}
        />
        {checkSummary && (
          <IconLabel icon={checkState.icon} iconColor={checkState.color}>
            {checkSummary.text}
          </IconLabel>
        )}
      </View>
      <SegmentedControl options={TABS} value={tab} onChange={onChangeTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: 8,
    paddingBottom: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
  },
  facts: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
