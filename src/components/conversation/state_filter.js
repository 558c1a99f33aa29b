import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import Chip from '../controls/chip';
import SegmentedControl from '../controls/segmented_control';

const STATES = [
  {value: 'open', label: 'Open'},
  {value: 'closed', label: 'Closed'},
  {value: 'all', label: 'All'},
];

/** Returns the title of an empty list in `state`. `pluralNoun` names its items. */
export function getEmptyTitle(state, pluralNoun) {
  return state === 'all' ? `No ${pluralNoun} yet` : `No ${state} ${pluralNoun}`;
}

/** The state tabs of a list of issues or pull requests, beside the button of `newAction`. */
export default function StateFilter({state, onChange, newAction}) {
  return (
    <View style={styles.row}>
      <SegmentedControl
        options={STATES}
        value={state}
        onChange={onChange}
        style={styles.states}
      />
      {newAction && (
        <Chip {...newAction} label="New" accessibilityLabel={newAction.label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingTop: 8},
  states: {flex: 1},
});
