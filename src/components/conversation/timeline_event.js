import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatAge} from '../../utils/dates';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import Markdown from '../markdown/markdown';
import Text from '../text';
import LabelTag from './label_tag';

const BADGE_SIZE = 24;

/** A row of type `event` from `buildTimelineItems`. */
function TimelineEvent({item, context}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {icon, color, actorName, text, subject, labels, body, time, route} =
    item;
  const isLink = Boolean(route ?? item.tab);
  const openLink = () =>
    route
      ? navigation.push(route.name, route.params)
      : navigation.setParams({tab: item.tab});
  const age = time ? `· ${formatAge(time)}` : '';
  const summary = (
    <>
      <View style={styles.badge}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <View style={styles.sentence}>
        <Text variant="meta" color="muted" style={styles.text}>
          <Text variant="inherit" weight="semibold">
            {actorName}
          </Text>{' '}
          {text}
          {Boolean(subject) && (
            <Text
              variant="inherit"
              weight="medium"
              color={isLink ? 'accentText' : 'text'}>
              {` ${subject}`}
            </Text>
          )}
          {!labels && ` ${age}`}
        </Text>
        {labels?.map((label, index) => (
          <LabelTag key={index} label={label} />
        ))}
        {labels && (
          <Text variant="meta" color="muted">
            {age}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <>
      {isLink ? (
        <Touchable
          role="link"
          onPress={openLink}
          style={[styles.row, styles.link]}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {summary}
        </View>
      )}
      {Boolean(body) && (
        <View style={styles.body}>
          <Markdown source={body} context={context} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER + 4,
    paddingVertical: 6,
  },
  link: {minHeight: TARGET_SIZE},
  badge: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: BADGE_SIZE / 2,
    height: BADGE_SIZE,
    justifyContent: 'center',
    width: BADGE_SIZE,
  },
  sentence: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
  },
  text: {flexShrink: 1},
  body: {
    borderLeftColor: colors.border,
    borderLeftWidth: 2,
    marginBottom: 6,
    marginLeft: GUTTER + 3 + BADGE_SIZE / 2,
    paddingLeft: 19,
    paddingRight: GUTTER,
  },
}));

export default memo(TimelineEvent);
