import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import StarRow from '../../components/cells/star_row';
import {useStore} from '../../hooks/use_store';

/**
 * A row of the Stars list with its menu.
 *
 * @param {object} props
 * @param {object} props.listing The resource of all stars.
 * @param {(sheet: 'reason' | 'group', row: object) => void} props.onOpenSheet
 */
function StarListRow({row, summary, listing, onOpenSheet}) {
  const {stars, connection, messages} = useStore();
  const navigation = useNavigation();
  const {repoId, repoFullName} = row;

  async function removeStar() {
    await stars.removeStar(row);
    // The other pages keep their ETags.
    listing.updateBodies(page =>
      page.some(star => star.repoId === repoId)
        ? page.filter(star => star.repoId !== repoId)
        : page,
    );
  }

  const starredActions = [
    stars.groups.items.length > 0 && {
      title: 'Move to group',
      onPress: () => onOpenSheet('group', row),
    },
    summary && {
      title: 'Show trend insight',
      onPress: () =>
        navigation.push('Insight', {repoFullName: summary.repoFullName}),
    },
    {
      title: 'Unstar',
      isDestructive: true,
      isDisabled: !connection.isOnline,
      onPress: () => removeStar().catch(messages.showError),
    },
  ];
  const orphanedActions = [
    {
      title: 'Star again',
      isDisabled: !connection.isOnline,
      onPress: () => stars.restoreStar(row).catch(messages.showError),
    },
    {
      title: 'Delete note',
      isDestructive: true,
      onPress: () => stars.deleteOrphanedNote(row).catch(messages.showError),
    },
  ];

  return (
    <StarRow
      row={row}
      summary={summary?.summary ?? row.description}
      actions={[
        {
          title: row.reason ? 'Edit reason' : 'Add reason',
          onPress: () => onOpenSheet('reason', row),
        },
        ...(row.isOrphaned ? orphanedActions : starredActions),
      ]}
      onPress={() => navigation.push('Repository', {repoFullName})}
    />
  );
}

export default observer(StarListRow);
