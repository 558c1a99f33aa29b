import {useMemo} from 'react';
import {View} from 'react-native';
import {useCopyText} from '../../hooks/use_copy_text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import CodeText, {useColumnWidth} from '../code/code_text';
import Button from '../controls/button';
import IconButton from '../controls/icon_button';
import Text from '../text';
import {useDocument} from './document_context';
import LinkedScrollView from './linked_scroll_view';

const PADDING = 13;

function DrawingHeader({label}) {
  const styles = useStyles();
  const {sourceUrl} = useDocument();
  const openInBrowser = useOpenInBrowser();
  return (
    <View style={styles.header}>
      <Text variant="meta" color="muted">{`${label} source`}</Text>
      {sourceUrl && (
        <Button
          variant="link"
          label="View on GitHub"
          onPress={() => openInBrowser(sourceUrl)}
        />
      )}
    </View>
  );
}

/** Some lines of a code block. A diagram or formula is shown as its source. */
export default function CodeRow({row: {block, start, end}}) {
  const styles = useStyles();
  const copyText = useCopyText();
  const columnWidth = useColumnWidth();
  const tokens = useMemo(
    () =>
      block.lines
        .slice(start, end)
        .flatMap((line, index) => [
          {text: index > 0 ? '\n' : ''},
          ...(line === '' ? [{text: ' '}] : block.getLineTokens(start + index)),
        ]),
    [block, start, end],
  );
  const isFirst = start === 0;
  const isLast = end === block.lines.length;
  return (
    <View
      style={[styles.block, isFirst && styles.top, isLast && styles.bottom]}>
      {isFirst && block.drawingLabel && (
        <DrawingHeader label={block.drawingLabel} />
      )}
      <LinkedScrollView
        group={block}
        contentContainerStyle={[
          styles.content,
          {minWidth: block.columnCount * columnWidth + PADDING + TARGET_SIZE},
          isFirst && !block.drawingLabel && styles.contentTop,
          isLast && styles.contentBottom,
        ]}>
        <CodeText selectable tokens={tokens} />
      </LinkedScrollView>
      {isFirst && !block.drawingLabel && (
        <IconButton
          icon="copy"
          label="Copy code"
          size={16}
          color="muted"
          onPress={() => copyText(block.text)}
          style={styles.copy}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {backgroundColor: colors.fill},
  top: {
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  bottom: {
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
  content: {paddingLeft: PADDING, paddingRight: TARGET_SIZE},
  contentTop: {paddingTop: PADDING},
  contentBottom: {paddingBottom: PADDING},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: TARGET_SIZE,
    paddingLeft: PADDING,
    paddingRight: 4,
  },
  copy: {
    backgroundColor: colors.fill,
    borderRadius: RADIUS.control,
    position: 'absolute',
    right: 0,
    top: 0,
  },
}));
