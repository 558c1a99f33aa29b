import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../theme/tokens';
import Text from './text';

/** The bold title of a section in a scrolling page, with a muted `detail` at its end. */
export default function SectionTitle({title, detail}) {
  return (
    <View style={styles.row}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="meta" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 20,
  },
});
