import {View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import Icon from '../icon';
import Text from '../text';

export function HunkHeader({text}) {
  const styles = useStyles();
  return (
    <Text variant="code" color="muted" numberOfLines={1} style={styles.hunk}>
      {text}
    </Text>
  );
}

/** Says what a file's patch does not show, such as a rename. */
export function FileNotice({icon, text}) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} />
      <Text variant="meta" color="muted" style={styles.noticeText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hunk: {
    backgroundColor: `${colors.fill}80`,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  notice: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  noticeText: {flex: 1},
}));
