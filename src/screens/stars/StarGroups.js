import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ScrollView} from 'react-native';
import IconButton from '../../components/controls/icon_button';
import Divider from '../../components/divider';
import ScreenHeader from '../../components/header/screen_header';
import EmptyState from '../../components/states/empty_state';
import SignInPrompt from '../../components/states/sign_in_prompt';
import {useStore} from '../../hooks/use_store';
import GroupNameSheet from './group_name_sheet';
import GroupRow from './group_row';

function countStarsByGroupId(notes) {
  const counts = new Map();
  for (const {groupId} of notes.filter(note => !note.isOrphaned)) {
    counts.set(groupId, (counts.get(groupId) ?? 0) + 1);
  }
  return counts;
}

function StarGroups() {
  const {stars, session} = useStore();
  // `group` stays set while the sheet slides away.
  const [editor, setEditor] = useState({isOpen: false, group: null});
  const openEditor = (group = null) => setEditor({isOpen: true, group});
  const groups = stars.groups.items;
  const starCounts = countStarsByGroupId(stars.notes.items);

  if (!session.isSignedIn) {
    return (
      <ScrollView>
        <ScreenHeader />
        <SignInPrompt
          icon="file-directory"
          message="Your groups are kept on this device."
        />
      </ScrollView>
    );
  }

  return (
    <>
      <ScreenHeader>
        <IconButton icon="plus" label="New group" onPress={openEditor} />
      </ScreenHeader>
      <FlashList
        data={groups}
        keyExtractor={group => group.id}
        ItemSeparatorComponent={Divider}
        // Otherwise the list would scroll to follow a first row that moves down.
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            icon="file-directory"
            title="No groups yet"
            message="Each group becomes a section of your stars."
            action={{
              label: 'Create a group',
              variant: 'primary',
              onPress: openEditor,
            }}
          />
        }
        renderItem={({item: group, index}) => (
          <GroupRow
            group={group}
            starCount={starCounts.get(group.id) ?? 0}
            isFirst={index === 0}
            isLast={index === groups.length - 1}
            onRename={() => openEditor(group)}
          />
        )}
      />
      <GroupNameSheet
        isOpen={editor.isOpen}
        onClose={() => setEditor(({group}) => ({isOpen: false, group}))}
        group={editor.group}
      />
    </>
  );
}

export default observer(StarGroups);
