import {StyleSheet, View} from 'react-native';
import ListRow from '../../components/cells/list_row';
import ActionMenu from '../../components/controls/action_menu';
import IconButton from '../../components/controls/icon_button';
import {useStore} from '../../hooks/use_store';
import {formatCount} from '../../utils/numbers';
import {UNGROUPED_NAME} from '../../utils/star_rules';

export default function GroupRow({
  group,
  starCount,
  isFirst,
  isLast,
  onRename,
}) {
  const {stars, messages} = useStore();

  function moveGroup(offset) {
    stars.groups.moveGroup(group.id, offset).catch(messages.showError);
  }

  async function deleteGroup() {
    const isConfirmed = await messages.confirm({
      title: `Delete “${group.name}”?`,
      message: `Its stars move to ${UNGROUPED_NAME} and keep their reasons.`,
      confirmLabel: 'Delete group',
      isDestructive: true,
    });
    if (isConfirmed) {
      await stars.groups.removeRecord(group.id).catch(messages.showError);
    }
  }

  return (
    <ListRow
      icon="file-directory-fill"
      iconColor="accent"
      title={group.name}
      subtitle={formatCount(starCount, 'star')}
      trailing={
        <View style={styles.controls}>
          <IconButton
            icon="arrow-up"
            label={`Move ${group.name} up`}
            size={18}
            color="muted"
            isDisabled={isFirst}
            onPress={() => moveGroup(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${group.name} down`}
            size={18}
            color="muted"
            isDisabled={isLast}
            onPress={() => moveGroup(1)}
          />
          <ActionMenu
            label={`Actions for ${group.name}`}
            actions={[
              {title: 'Rename', onPress: onRename},
              {title: 'Delete', isDestructive: true, onPress: deleteGroup},
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', marginLeft: -12, marginRight: -14},
});
