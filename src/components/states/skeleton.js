import {View} from 'react-native';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

const CODE_LINE_WIDTHS = [45, 70, 62, 30, 80, 55, 68, 25, 74, 50, 60, 35];

/** One placeholder shape, for a skeleton of a screen's own. */
export function SkeletonBlock({width = '100%', height = 12, style}) {
  const styles = useStyles();
  return <View style={[styles.block, {width, height}, style]} />;
}

export function SkeletonFrame({children, style}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.frame, style]}>
      {children}
    </View>
  );
}

export function RowsSkeleton({rowCount = 7}) {
  const styles = useStyles();
  return (
    <SkeletonFrame style={styles.rows}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={24} height={24} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? '50%' : '65%'} height={16} />
            <SkeletonBlock width="92%" />
            <SkeletonBlock width="35%" />
          </View>
        </View>
      ))}
    </SkeletonFrame>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonFrame>
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={44} />
      <SkeletonBlock />
      <SkeletonBlock width="92%" />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={140} />
    </SkeletonFrame>
  );
}

export function LinesSkeleton({lineCount = CODE_LINE_WIDTHS.length}) {
  return (
    <SkeletonFrame>
      {CODE_LINE_WIDTHS.slice(0, lineCount).map(width => (
        <SkeletonBlock key={width} width={`${width}%`} />
      ))}
    </SkeletonFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {backgroundColor: colors.fill, borderRadius: RADIUS.small},
  frame: {gap: 14, padding: GUTTER},
  rows: {gap: 28},
  row: {flexDirection: 'row', gap: 12},
  lines: {flex: 1, gap: 10},
}));
