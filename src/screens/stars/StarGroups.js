import {observer} from 'mobx-react-lite';
import {Fragment, useState} from 'react';
import {ScrollView} from 'react-native';
import IconButton from '../../components/controls/icon_button';
import Divider from '../../components/divider';
import ScreenHeader from '../../components/header/screen_header';
import EmptyState from '../../components/states/empty_state';
import SignInPrompt from '../../components/states/sign_in_prompt';
import {useStore} from '../../hooks/use_store';
import GroupNameSheet from './group_name_sheet';
import GroupRow from './group_row';

function StarGroups() {
  const {stars, session} = useStore();
  // `group` stays set while the sheet slides away.
  const [editor, setEditor] = useState({isOpen: false, group: null});
  const openEditor = (group = null) => setEditor({isOpen: true, group});
  const groups = stars.groups.items;
  const starredNotes = stars.notes.items.filter(note => !note.isOrphaned);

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
      <ScrollView>
        {groups.length === 0 && (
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
        )}
        {groups.map((group, index) => (
          <Fragment key={group.id}>
            <GroupRow
              group={group}
              starCount={
                starredNotes.filter(note => note.groupId === group.id).length
              }
              isFirst={index === 0}
              isLast={index === groups.length - 1}
              onRename={() => openEditor(group)}
            />
            <Divider />
          </Fragment>
        ))}
      </ScrollView>
      <GroupNameSheet
        isOpen={editor.isOpen}
        onClose={() => setEditor(({group}) => ({isOpen: false, group}))}
        group={editor.group}
      />
    </>
  );
}

export default observer(StarGroups);
