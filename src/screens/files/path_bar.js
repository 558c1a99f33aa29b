import {useNavigation} from '@react-navigation/native';
import {Fragment, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Text from '../../components/text';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {getBaseName, listParentPaths} from '../../utils/file_paths';
import RefChip from './ref_chip';

function Crumb({label, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      dimsOnPress
      role="link"
      hitSlop={{left: 6, right: 6}}
      onPress={onPress}
      style={styles.crumb}>
      <Text variant="summary" weight="medium" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

/** The ref of `location`, which changes the route's, and a link to each directory above it. */
export default function PathBar({location}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const {repoFullName, ref, path} = location;
  const showLastCrumb = () => scrollRef.current?.scrollToEnd({animated: false});
  const separator = (
    <Text aria-hidden variant="summary" color="muted">
      /
    </Text>
  );
  return (
    <View style={styles.bar}>
      <RefChip
        location={location}
        onSelect={name =>
          navigation.setParams({ref: name, path, refAndPath: undefined})
        }
        style={styles.ref}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={showLastCrumb}
        onLayout={showLastCrumb}
        style={styles.scroll}
        contentContainerStyle={styles.crumbs}>
        <Crumb
          label={getBaseName(repoFullName)}
          onPress={() =>
            navigation.push('Repository', {repoFullName, ref, tab: 'code'})
          }
        />
        {listParentPaths(path).map(parentPath => (
          <Fragment key={parentPath}>
            {separator}
            <Crumb
              label={getBaseName(parentPath)}
              onPress={() =>
                navigation.push('Path', {repoFullName, ref, path: parentPath})
              }
            />
          </Fragment>
        ))}
        {separator}
        <Text variant="summary" weight="semibold">
          {getBaseName(path)}
        </Text>
      </ScrollView>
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
    paddingLeft: GUTTER,
  },
  ref: {maxWidth: '45%'},
  // The crumbs of a long path scroll under this border.
  scroll: {
    borderLeftColor: colors.border,
    borderLeftWidth: StyleSheet.hairlineWidth,
    flex: 1,
  },
  crumbs: {
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: GUTTER,
    paddingVertical: 2,
  },
  crumb: {justifyContent: 'center', minHeight: TARGET_SIZE},
}));
