import {StyleSheet, View} from 'react-native';
import IconLabel from '../../components/icon_label';
import Tag from '../../components/tag';
import Text from '../../components/text';
import {SOLID_COLORS} from '../../theme/tokens';
import {formatShortDate} from '../../utils/dates';
import {getLogin} from '../../utils/issue_text';

const NO_BREAK_SPACE = '\u00a0';

function getMark(release, isLatest) {
  if (release.draft) {
    return {label: 'Draft'};
  }
  if (release.prerelease) {
    return {label: 'Pre-release', isAccented: true};
  }
  return isLatest && {label: 'Latest', solidColor: SOLID_COLORS.green};
}

/** A release's name, state, tag, author and date. */
export default function ReleaseHeading({release, isLatest, titleVariant}) {
  const mark = getMark(release, isLatest);
  const date = formatShortDate(release.published_at ?? release.created_at);
  const byline = [
    release.tag_name,
    getLogin(release.author),
    date.replaceAll(' ', NO_BREAK_SPACE),
  ];
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text variant={titleVariant} weight="bold" style={styles.text}>
          {release.name || release.tag_name || 'Untitled'}
        </Text>
        {mark && <Tag {...mark} />}
      </View>
      <IconLabel icon="tag">{byline.filter(Boolean).join(' · ')}</IconLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexGrow: 1, flexShrink: 1, gap: 4},
  title: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
  },
  text: {flexShrink: 1},
});
