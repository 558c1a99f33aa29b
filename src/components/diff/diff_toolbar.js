import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {formatCount, formatNumber} from '../../utils/numbers';
import Button from '../controls/button';
import Text from '../text';

/** The size of a diff, or how much of it is viewed, and the button of the jump list. */
export default function DiffToolbar({fileCount, viewedCount, onJump}) {
  const files = formatCount(fileCount, 'file');
  return (
    <View style={styles.toolbar}>
      <Text variant="meta" color="muted" style={styles.summary}>
        {viewedCount === undefined
          ? `${files} changed`
          : `${formatNumber(viewedCount)} of ${files} viewed`}
      </Text>
      <Button
        variant="link"
        icon="list-unordered"
        label="Jump to file"
        onPress={onJump}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 8,
  },
  summary: {flex: 1, paddingVertical: 8},
});
