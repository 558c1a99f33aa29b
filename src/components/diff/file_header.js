import {StyleSheet, View} from 'react-native';
import {useCopyText} from '../../hooks/use_copy_text';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {isGeneratedFile, splitFilePath} from '../../utils/diff/changed_files';
import {formatCount} from '../../utils/numbers';
import ActionMenu from '../controls/action_menu';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import Text from '../text';
import ChangeCounts from './change_counts';

/** The sticky header of one file in a DiffList. `row` is from `createDiffRows`. */
export default function FileHeader({
  row: {file, isCollapsed, annotationCount},
  isViewed,
  actions,
  onToggleCollapsed,
  onToggleViewed,
}) {
  const styles = useStyles();
  const copyText = useCopyText();
  const {filename, additions, deletions} = file;
  const {directory, name} = splitFilePath(filename);
  const isGenerated = isGeneratedFile(file);
  const description = [
    filename,
    isGenerated && 'generated',
    formatCount(additions, 'addition'),
    formatCount(deletions, 'deletion'),
    annotationCount > 0 && formatCount(annotationCount, 'conversation'),
  ];
  return (
    <View style={styles.header}>
      <Touchable
        dimsOnPress
        aria-label={description.filter(Boolean).join(', ')}
        aria-expanded={!isCollapsed}
        onPress={onToggleCollapsed}
        style={styles.toggle}>
        <Icon
          name={isCollapsed ? 'chevron-right' : 'chevron-down'}
          color="text"
        />
        <View style={styles.path}>
          <Text
            variant="code"
            weight="semibold"
            numberOfLines={2}
            style={styles.name}>
            {name}
          </Text>
          <View style={styles.facts}>
            {isGenerated ? (
              <Text variant="meta" weight="medium" color="muted">
                Generated
              </Text>
            ) : (
              <ChangeCounts additions={additions} deletions={deletions} />
            )}
            <Text
              variant="meta"
              color="muted"
              numberOfLines={1}
              ellipsizeMode="head"
              style={styles.path}>
              {directory}
            </Text>
          </View>
        </View>
        {isCollapsed && annotationCount > 0 && (
          <Icon name="comment" size={14} />
        )}
      </Touchable>
      {onToggleViewed && (
        <Touchable
          dimsOnPress
          role="checkbox"
          aria-label={`Viewed ${filename}`}
          aria-checked={isViewed}
          onPress={onToggleViewed}
          style={styles.viewed}>
          <Icon
            name={isViewed ? 'check-circle-fill' : 'eye'}
            size={18}
            color={isViewed ? 'success' : 'muted'}
          />
        </Touchable>
      )}
      <ActionMenu
        label={`Actions for ${filename}`}
        actions={[
          ...actions,
          {title: 'Copy path', onPress: () => copyText(filename)},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
  },
  toggle: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET_SIZE,
    paddingLeft: GUTTER - 4,
    paddingVertical: 4,
  },
  path: {flex: 1},
  name: {fontSize: 13},
  facts: {flexDirection: 'row', gap: 8},
  viewed: {
    alignItems: 'flex-end',
    height: TARGET_SIZE,
    justifyContent: 'center',
    paddingRight: 8,
    width: TARGET_SIZE,
  },
}));
