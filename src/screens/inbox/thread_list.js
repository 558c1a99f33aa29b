import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createNotificationsRequest} from '../../api/github/notifications';
import GroupHeader from '../../components/cells/group_header';
import IconButton from '../../components/controls/icon_button';
import SegmentedControl from '../../components/controls/segmented_control';
import Divider from '../../components/divider';
import ScreenHeader from '../../components/header/screen_header';
import ResourceList from '../../components/states/resource_list';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {buildInboxRows} from '../../utils/notifications';
import {formatCount, formatNumber} from '../../utils/numbers';
import ThreadRow from './thread_row';

const EMPTY_INBOX = {
  icon: 'inbox',
  title: 'No notifications',
  message: 'Reviews, mentions and threads that you follow appear here.',
};

function renderRow({item}) {
  return item.thread ? (
    <ThreadRow thread={item.thread} />
  ) : (
    <GroupHeader {...item} />
  );
}

// It takes no height: FlashList ignores a change of one point, and the next row would cover it.
function RowSeparator({leadingItem, trailingItem}) {
  return leadingItem.thread && trailingItem.thread ? (
    <View style={styles.separator}>
      <Divider />
    </View>
  ) : null;
}

const MarkAllReadButton = observer(function MarkAllReadButton() {
  const {inbox, messages, connection} = useStore();
  const threads = inbox.unreadThreads;

  async function markAllRead() {
    const isConfirmed = await messages.confirm({
      title: `Mark ${formatCount(threads.length, 'notification')} as read?`,
      message: 'Anything newer stays unread. This cannot be undone.',
      confirmLabel: 'Mark as read',
    });
    if (isConfirmed) {
      inbox.markAllRead(threads);
    }
  }

  // GitHub marks everything older too, so every page must have loaded.
  const isDisabled =
    threads.length === 0 || inbox.unread.hasMore || !connection.isOnline;
  return (
    <IconButton
      icon="check-circle"
      label="Mark all as read"
      size={22}
      isDisabled={isDisabled}
      onPress={markAllRead}
    />
  );
});

function ThreadList() {
  const {inbox} = useStore();
  const [showsAll, setShowsAll] = useState(false);
  const all = useResource(
    showsAll
      ? {
          ...createNotificationsRequest({includesRead: true}),
          maxAgeMs: inbox.pollIntervalMs,
        }
      : null,
  );
  const unreadCount = inbox.unreadThreads.length;
  const threads = showsAll ? inbox.applyMarks(all.items) : inbox.unreadThreads;
  const caughtUp = {
    icon: 'check-circle',
    title: 'All caught up',
    message: 'You have no unread notifications.',
    action: {label: 'Show all', onPress: () => setShowsAll(true)},
  };

  return (
    <>
      <ScreenHeader>
        <MarkAllReadButton />
      </ScreenHeader>
      <ResourceList
        key={showsAll}
        resource={showsAll ? all : inbox.unread}
        relatedResources={showsAll ? [inbox.unread] : []}
        items={buildInboxRows(threads)}
        header={
          <SegmentedControl
            options={[
              {
                value: false,
                label: unreadCount
                  ? `Unread ${formatNumber(unreadCount)}`
                  : 'Unread',
              },
              {value: true, label: 'All'},
            ]}
            value={showsAll}
            onChange={setShowsAll}
            style={styles.filter}
          />
        }
        empty={showsAll ? EMPTY_INBOX : caughtUp}
        keyExtractor={row => row.thread?.id ?? row.title}
        getItemType={row => (row.thread ? 'thread' : 'header')}
        ItemSeparatorComponent={RowSeparator}
        renderItem={renderRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: {marginHorizontal: GUTTER, marginVertical: 8},
  separator: {bottom: 0, left: 0, position: 'absolute', right: 0},
});

export default observer(ThreadList);
