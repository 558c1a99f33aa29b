import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CodeView from '../../components/code/code_view';
import FindBar from '../../components/code/find_bar';
import {useCodeFind} from '../../components/code/use_code_find';
import IconButton from '../../components/controls/icon_button';
import SegmentedControl from '../../components/controls/segmented_control';
import Text from '../../components/text';
import {useCopyText} from '../../hooks/use_copy_text';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {countLines} from '../../utils/code/lines';
import {isMarkdownPath, isSvgPath} from '../../utils/file_paths';
import {escapeHtml} from '../../utils/markdown/html_text';
import {formatBytes, formatCount} from '../../utils/numbers';
import FileHeader from './file_header';
import {SvgView} from './image_view';
import WrapButton from './wrap_button';

const VIEW_OPTIONS = [
  {value: false, label: 'Preview'},
  {value: true, label: 'Source'},
];

// The Markdown renderer is large, and most files do not need it.
function MarkdownView(props) {
  const MarkdownDocument =
    require('../../components/markdown/markdown_document').default;
  return <MarkdownDocument {...props} />;
}

/** A text file with its toolbar. Markdown and SVG open rendered, unless the route points into the source. */
function TextView({location, file, text, fullscreen, refreshControl}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {line, anchor, findQuery} = useRoute().params;
  const {settings} = useStore();
  const copyText = useCopyText();
  const find = useCodeFind(text, findQuery);
  const [isFindOpen, setIsFindOpen] = useState(Boolean(findQuery));
  const isMarkdown = isMarkdownPath(file.path);
  const hasPreview = isMarkdown || isSvgPath(file.path);
  const [showsSource, setShowsSource] = useState(
    !hasPreview || Boolean(line || findQuery),
  );
  const lineCount = useMemo(() => countLines(text), [text]);
  const context = {...location, path: file.path};

  function openFind() {
    setShowsSource(true);
    setIsFindOpen(true);
  }

  function selectText() {
    const content =
      isMarkdown && !showsSource
        ? {source: text}
        : {html: `<pre>${escapeHtml(text)}</pre>`};
    navigation.push('SelectText', {...content, context});
  }

  function renderContent() {
    if (showsSource) {
      return (
        <CodeView
          text={text}
          path={file.path}
          wraps={settings.wrapsCode}
          find={find}
          line={line}
          header={<View style={styles.spacer} />}
          refreshControl={refreshControl}
        />
      );
    }
    return isMarkdown ? (
      <MarkdownView
        source={text}
        context={context}
        anchor={anchor}
        refreshControl={refreshControl}
      />
    ) : (
      <SvgView file={file} text={text} />
    );
  }

  return (
    <>
      <FileHeader
        location={location}
        file={file}
        actions={[
          {title: 'Copy contents', onPress: () => copyText(text)},
          {title: 'Select text', onPress: selectText},
        ]}
      />
      {isFindOpen ? (
        <FindBar find={find} onClose={() => setIsFindOpen(false)} />
      ) : (
        <View style={styles.toolbar}>
          <View style={styles.summary}>
            {hasPreview ? (
              <SegmentedControl
                options={VIEW_OPTIONS}
                value={showsSource}
                onChange={setShowsSource}
                style={styles.views}
              />
            ) : (
              <Text variant="meta" color="muted">
                {formatCount(lineCount, 'line')} · {formatBytes(file.size)}
              </Text>
            )}
          </View>
          {showsSource && <WrapButton />}
          <IconButton icon="search" label="Find" size={18} onPress={openFind} />
          <IconButton
            icon={fullscreen.isActive ? 'screen-normal' : 'screen-full'}
            label={fullscreen.isActive ? 'Exit fullscreen' : 'Fullscreen'}
            size={18}
            onPress={fullscreen.toggle}
          />
        </View>
      )}
      {renderContent()}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  summary: {flex: 1},
  views: {maxWidth: 184},
  spacer: {height: 8},
}));

export default observer(TextView);
