import {useContext} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../theme/use_theme';
import {getColumnWidths} from '../../utils/markdown/tables';
import {WidthContext} from './document_context';
import LinkedScrollView from './linked_scroll_view';
import {getFrameIndent} from './row_frame';

const CELL_PADDING = 10;

function sumWidths(widths) {
  return widths.reduce((total, width) => total + width, 0);
}

/**
 * Some rows of a table, which scrolls horizontally when it is too wide.
 *
 * @param {{renderCell: (rows: object[]) => import('react').ReactNode}} props
 */
export default function TableRow({row, renderCell}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const indent = sumWidths(
    row.frames.map(frame => getFrameIndent(frame, fontScale)),
  );
  const width = useContext(WidthContext) - indent;
  const widths = getColumnWidths(row.table.columns, width - 1, fontScale);
  return (
    <LinkedScrollView group={row.table}>
      <View style={[styles.rows, row.isLast && styles.lastRows]}>
        {row.tableRows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {cells.map(({column, span, rows, isHeader, isCovered}, index) => {
              const end =
                index === cells.length - 1 ? undefined : column + span;
              const cellWidth = sumWidths(widths.slice(column, end));
              return (
                <View
                  key={column}
                  role={isHeader ? 'columnheader' : 'cell'}
                  style={[
                    styles.cell,
                    isHeader && styles.header,
                    isCovered && styles.covered,
                    {width: cellWidth},
                  ]}>
                  <WidthContext value={cellWidth - 2 * CELL_PADDING}>
                    {renderCell(rows)}
                  </WidthContext>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </LinkedScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  rows: {borderColor: colors.border, borderLeftWidth: 1},
  lastRows: {borderBottomWidth: 1},
  row: {flexDirection: 'row'},
  cell: {
    borderColor: colors.border,
    borderRightWidth: 1,
    borderTopWidth: 1,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 8,
  },
  header: {backgroundColor: colors.fill},
  covered: {borderTopWidth: 0},
}));
