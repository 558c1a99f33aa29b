import {StyleSheet, View} from 'react-native';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

/** Names the repository, path and branch that a screen changes. */
export default function LocationBar({repoFullName, branch, path}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Text
        variant="summary"
        weight="semibold"
        numberOfLines={1}
        ellipsizeMode="head">
        {path ?? repoFullName}
      </Text>
      <View style={styles.line}>
        <Icon name="git-branch" size={14} />
        <Text
          variant="meta"
          color="muted"
          numberOfLines={1}
          style={styles.text}>
          <Text variant="inherit" weight="medium">
            {branch}
          </Text>
          {path !== undefined && ` · ${repoFullName}`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  line: {alignItems: 'center', flexDirection: 'row', gap: 5},
  text: {flex: 1},
}));
