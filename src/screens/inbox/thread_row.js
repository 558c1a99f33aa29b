import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import CodeSpans from '../../components/code_spans';
import ActionMenu from '../../components/controls/action_menu';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {GUTTER, SOLID_COLORS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatAge} from '../../utils/dates';
import {
  describeSubject,
  getSubjectType,
  getThreadDestination,
} from '../../utils/notifications';

/** Repeats the row's menu, so screen readers skip it. */
function SwipeActions({actions, onChosen}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.swipeActions}>
      {actions.map(({shortTitle, icon, color, onPress}) => (
        <Pressable
          key={shortTitle}
          onPress={() => {
            onChosen();
            onPress();
          }}
          style={[styles.swipeAction, {backgroundColor: color}]}>
          <Icon name={icon} color="onSolid" />
          <Text variant="meta" weight="semibold" color="onSolid">
            {shortTitle}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function ThreadRow({thread}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openInBrowser = useOpenInBrowser();
  const {inbox, connection, config} = useStore();
  const swipeableRef = useRef(null);
  const {label, icon} = getSubjectType(thread);
  const subject = describeSubject(thread);
  const isDisabled = !connection.isOnline;

  function openThread() {
    const {name, params, webPath} = getThreadDestination(thread);
    if (webPath) {
      openInBrowser(config.githubWebUrl + webPath);
    } else {
      navigation.push(name, params);
    }
    if (thread.isUnread && !isDisabled) {
      inbox.markRead(thread);
    }
  }

  const actions = [
    thread.isUnread && {
      title: 'Mark as read',
      shortTitle: 'Read',
      icon: 'read',
      color: SOLID_COLORS.blue,
      isDisabled,
      onPress: () => inbox.markRead(thread),
    },
    {
      title: 'Mark as done',
      shortTitle: 'Done',
      icon: 'check',
      color: SOLID_COLORS.green,
      isDisabled,
      onPress: () => inbox.markDone(thread),
    },
  ].filter(Boolean);

  const renderSwipeActions = () => (
    <SwipeActions
      actions={actions}
      onChosen={() => swipeableRef.current.reset()}
    />
  );

  return (
    // The key keeps a recycled row from inheriting an open swipe.
    <Swipeable
      key={thread.id}
      ref={swipeableRef}
      enabled={!isDisabled}
      overshootRight={false}
      renderRightActions={renderSwipeActions}>
      <View style={styles.row}>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={`${thread.isUnread ? 'Unread, ' : ''}${thread.title}, ${label}, ${subject}`}
          onPress={openThread}
          style={({pressed}) => [styles.content, pressed && styles.pressed]}>
          <Icon
            name={icon}
            size={18}
            color={thread.isUnread ? 'accentText' : 'muted'}
            style={styles.icon}
          />
          <View style={styles.text}>
            <Text
              weight={thread.isUnread ? 'semibold' : 'regular'}
              numberOfLines={3}>
              <CodeSpans text={thread.title} />
            </Text>
            <Text variant="meta" color="muted">
              {subject}
            </Text>
          </View>
          <View style={styles.status}>
            <Text variant="meta" color="muted" maxFontSizeMultiplier={1.3}>
              {formatAge(thread.updatedAt)}
            </Text>
            {thread.isUnread && <View style={styles.unreadMark} />}
          </View>
        </Pressable>
        <ActionMenu label={`Actions for ${thread.title}`} actions={actions} />
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'flex-start',
    backgroundColor: colors.background,
    flexDirection: 'row',
    paddingRight: 4,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  pressed: {backgroundColor: colors.pressed},
  icon: {marginTop: 2},
  text: {flex: 1, gap: 1},
  status: {alignItems: 'flex-end', gap: 7, paddingTop: 2},
  unreadMark: {
    backgroundColor: colors.accent,
    borderRadius: 4,
    height: 8,
    width: 8,
  },
  swipeActions: {flexDirection: 'row'},
  swipeAction: {
    alignItems: 'center',
    gap: 4,
    justifyContent: 'center',
    width: 72,
  },
}));

export default observer(ThreadRow);
