import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import Touchable from '../controls/touchable';
import Divider from '../divider';
import Icon from '../icon';
import Text from '../text';
import CodeRow from './code_row';
import {getVisibleRows, useDocument} from './document_context';
import MarkdownImage from './markdown_image';
import RowFrame, {AlertTitle} from './row_frame';
import TableRow from './table_row';
import TextRow from './text_row';

function ImagesRow({row}) {
  const styles = useStyles();
  return (
    <View style={[styles.images, styles[row.align]]}>
      {row.pieces.map(({image, href}, index) => (
        <MarkdownImage key={index} image={image} href={href} />
      ))}
    </View>
  );
}

function SummaryRow({row: {fold, pieces}}) {
  const styles = useStyles();
  const {isFoldOpen, setFoldsOpen} = useDocument();
  const isOpen = isFoldOpen(fold);
  return (
    <Touchable
      dimsOnPress
      aria-expanded={isOpen}
      onPress={() => setFoldsOpen([fold], !isOpen)}
      style={styles.summary}>
      <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} />
      <Text weight="semibold" style={styles.summaryText}>
        {pieces[0].text}
      </Text>
    </Touchable>
  );
}

function RuleRow() {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <Divider isFullWidth />
    </View>
  );
}

function renderCell(rows) {
  return <DocumentRows rows={rows} isInCell />;
}

const ROW_COMPONENTS = {
  text: TextRow,
  images: ImagesRow,
  code: CodeRow,
  table: TableRow,
  summary: SummaryRow,
  alertTitle: AlertTitle,
  rule: RuleRow,
};

function getSpaceAbove({type, tag, isContinuation, isTight}, isInCell) {
  if (isContinuation) {
    return type === 'code' || type === 'table' ? 0 : 6;
  }
  if (isInCell || type === 'summary' || (isTight && type === 'text')) {
    return 6;
  }
  return tag === 'p' ? 12 : 24;
}

/** One row inside its quotes and list items. The space above it lies inside those that continue. */
export const DocumentRow = memo(function DocumentRow({row, isFirst, isInCell}) {
  const styles = useStyles();
  const {type, tag, frames, continuedFrameCount} = row;
  const Content = ROW_COMPONENTS[type];
  const wrapInFrames = (content, someFrames, isFirstRow) =>
    someFrames.reduceRight(
      (children, frame) => (
        <RowFrame frame={frame} isFirstRow={isFirstRow}>
          {children}
        </RowFrame>
      ),
      content,
    );
  const isUnderlined = type === 'text' && tag === 'h2' && !isInCell;
  return wrapInFrames(
    <View
      style={[
        !isFirst && {paddingTop: getSpaceAbove(row, isInCell)},
        isUnderlined && styles.underlined,
      ]}>
      {wrapInFrames(
        <Content row={row} isInCell={isInCell} renderCell={renderCell} />,
        frames.slice(continuedFrameCount),
        true,
      )}
    </View>,
    frames.slice(0, continuedFrameCount),
    false,
  );
});

/** Rows without virtualization. */
export function DocumentRows({rows, isInCell}) {
  const {isFoldOpen} = useDocument();
  return getVisibleRows(rows, isFoldOpen).map((row, index) => (
    <DocumentRow
      key={index}
      row={row}
      isFirst={index === 0}
      isInCell={isInCell}
    />
  ));
}

const useStyles = createThemedStyles(colors => ({
  images: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
  },
  center: {justifyContent: 'center'},
  right: {justifyContent: 'flex-end'},
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET_SIZE,
  },
  summaryText: {flex: 1},
  rule: {paddingVertical: 6},
  underlined: {
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
    paddingBottom: 6,
  },
}));
