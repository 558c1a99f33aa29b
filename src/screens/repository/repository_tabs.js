import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Text from '../../components/text';
import {TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

const TABS = [
  {value: 'readme', label: 'About'},
  {value: 'code', label: 'Code'},
  {value: 'issues', label: 'Issues'},
  {value: 'pulls', label: 'PRs'},
  {value: 'commits', label: 'Commits'},
  {value: 'releases', label: 'Releases'},
];

/** The six tabs share the width from 320 pt on, and scroll with larger text. */
export default function RepositoryTabs({value, onChange}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const {fontScale} = useWindowDimensions();

  function revealTab({nativeEvent: {layout}}) {
    scrollRef.current?.scrollTo({
      x: Math.max(layout.x - TARGET_SIZE, 0),
      animated: false,
    });
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}>
        {TABS.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={event => isSelected && revealTab(event)}
              style={[styles.tab, fontScale > 1 && styles.largeTab]}>
              <Text
                variant="meta"
                weight="semibold"
                color={isSelected ? 'text' : 'muted'}>
                {tab.label}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    backgroundColor: colors.bar,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tabs: {flexGrow: 1, paddingHorizontal: 3},
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    paddingHorizontal: 4,
  },
  largeTab: {paddingHorizontal: 10},
  indicator: {
    backgroundColor: colors.accent,
    borderRadius: 2,
    bottom: 0,
    height: 3,
    left: 4,
    position: 'absolute',
    right: 4,
  },
}));
