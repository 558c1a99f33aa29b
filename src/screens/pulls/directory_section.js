import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {View} from 'react-native';
import ChangeCounts from '../../components/diff/change_counts';
import Text from '../../components/text';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatCount} from '../../utils/numbers';
import {rankDirectories} from '../../utils/pulls/directories';
import SummarySection from './summary_section';

function DirectoryRow({directory, maxLineCount}) {
  const styles = useStyles();
  const {path, fileCount, additions, deletions, lineCount} = directory;
  const name = path ? `${path}/` : 'Repository root';
  const files = formatCount(fileCount, 'file');
  return (
    <View
      accessible
      aria-label={`${name}, ${files}, ${formatCount(additions, 'line')} added, ${deletions} removed`}
      style={styles.row}>
      <View style={styles.line}>
        <Text
          variant="summary"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.name}>
          {name}
        </Text>
        <Text variant="meta" color="muted">
          {files}
        </Text>
        <ChangeCounts additions={additions} deletions={deletions} />
      </View>
      <View style={styles.track}>
        <View style={[styles.additions, {flex: additions}]} />
        <View style={[styles.deletions, {flex: deletions}]} />
        <View style={{flex: maxLineCount - lineCount}} />
      </View>
    </View>
  );
}

/** `resource` lists the pull request's files. */
function DirectorySection({resource}) {
  const files = resource.items;
  const directories = useMemo(() => rankDirectories(files), [files]);
  return (
    <SummarySection
      title="Directories changed"
      resource={resource}
      items={directories}
      renderItem={directory => (
        <DirectoryRow
          key={directory.path}
          directory={directory}
          maxLineCount={directories[0].lineCount}
        />
      )}
      emptyText={
        files.length > 0 ? 'Only generated files changed' : 'No files changed'
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {gap: 6, paddingHorizontal: GUTTER, paddingVertical: 10},
  line: {alignItems: 'center', flexDirection: 'row', gap: 8},
  name: {flex: 1},
  track: {
    backgroundColor: colors.fill,
    borderRadius: 2,
    flexDirection: 'row',
    height: 4,
    overflow: 'hidden',
  },
  additions: {backgroundColor: colors.success},
  deletions: {backgroundColor: colors.danger},
}));

export default observer(DirectorySection);
