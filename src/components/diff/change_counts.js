import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../utils/numbers';
import Text from '../text';

/** "+42 −9". A count of zero is left out. */
export default function ChangeCounts({additions, deletions}) {
  if (additions + deletions === 0) {
    return null;
  }
  return (
    <View style={styles.counts}>
      {additions > 0 && (
        <Text variant="meta" weight="semibold" color="success">
          +{formatNumber(additions)}
        </Text>
      )}
      {deletions > 0 && (
        <Text variant="meta" weight="semibold" color="danger">
          −{formatNumber(deletions)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({counts: {flexDirection: 'row', gap: 6}});
