import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Divider from '../../components/divider';
import {GUTTER} from '../../theme/tokens';
import RefChip from '../files/ref_chip';

/** The ref that the repository's tabs show, with `children` at the end of the line. */
export default function RefBar({location, children}) {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.ref}>
          <RefChip
            location={location}
            onSelect={ref => navigation.setParams({ref, anchor: undefined})}
          />
        </View>
        {children}
      </View>
      <Divider isFullWidth />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 4,
  },
  ref: {flexBasis: 110, flexDirection: 'row', flexGrow: 1},
});
