import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {createLineRows} from '../../utils/diff/diff_rows';
import Button from '../controls/button';
import Text from '../text';
import DiffLine from './diff_line';

const PAGE_ROW_COUNT = 60;

/** A few patch lines in a frame, outside a DiffList. `path` selects their syntax colours. */
export default function DiffExcerpt({title, path, lines}) {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const rows = useMemo(
    () =>
      createLineRows(
        lines.map((line, index) => ({...line, index, hunkIndex: -1})),
        path,
      ),
    [lines, path],
  );
  return (
    <View style={styles.frame}>
      <Text variant="meta" color="muted" style={styles.title}>
        {title}
      </Text>
      {rows.slice(0, rowCount).map((row, index) => (
        <DiffLine key={index} row={row} />
      ))}
      {rows.length > rowCount && (
        <Button
          variant="link"
          label="Show more lines"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderColor: colors.border,
    borderRadius: RADIUS.small + 2,
    borderWidth: 1,
    overflow: 'hidden',
  },
  title: {
    backgroundColor: colors.fill,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
}));
