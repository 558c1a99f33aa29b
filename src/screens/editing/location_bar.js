import {StyleSheet, View} from 'react-native';
import Tag from '../../components/tag';
import Text from '../../components/text';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

/** Names the repository, path and branch that a screen changes. */
export default function LocationBar({repoFullName, branch, path}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.names}>
        <Text
          variant="summary"
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="head">
          {path ?? repoFullName}
        </Text>
        {path !== undefined && (
          <Text variant="meta" color="muted" numberOfLines={1}>
            {repoFullName}
          </Text>
        )}
      </View>
      <View style={styles.branch}>
        <Tag icon="git-branch" label={branch} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  names: {flex: 1},
  branch: {maxWidth: '45%'},
}));
