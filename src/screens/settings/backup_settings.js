import {observer} from 'mobx-react-lite';
import ListRow from '../../components/cells/list_row';
import Divider from '../../components/divider';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {createBackup, mergeBackup} from '../../stores/backup';
import {
  BACKUP_SIZE_LIMIT_BYTES,
  BackupError,
  parseBackup,
  serializeBackup,
} from '../../utils/backup_file';
import {formatDate} from '../../utils/dates';
import {formatBytes, formatCount} from '../../utils/numbers';

function describeCounts({noteCount, groupCount, watchItemCount}) {
  return [
    noteCount > 0 && formatCount(noteCount, 'note'),
    groupCount > 0 && formatCount(groupCount, 'group'),
    watchItemCount > 0 && formatCount(watchItemCount, 'watchlist item'),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeImport(result) {
  const counts = describeCounts(result);
  const outcome = counts ? `Imported ${counts}.` : 'Nothing new to import.';
  return result.conflictCount > 0
    ? `${outcome} Kept this device’s reason for ${formatCount(result.conflictCount, 'star')}.`
    : outcome;
}

async function exportBackup(store) {
  try {
    await store.services.share.shareTextFile({
      fileName: `starwake-${formatDate(Date.now(), 'yyyy-MM-dd')}.json`,
      text: serializeBackup(createBackup(store)),
      mimeType: 'application/json',
    });
  } catch (cause) {
    throw new Error(
      'Nothing was exported. Check this device’s free storage and try again.',
      {cause},
    );
  }
}

async function readBackup(file) {
  if (file.sizeBytes > BACKUP_SIZE_LIMIT_BYTES) {
    throw new BackupError(
      `The file is larger than ${formatBytes(BACKUP_SIZE_LIMIT_BYTES)}`,
    );
  }
  const text = await file.readText().catch(() => {
    throw new BackupError('The file could not be read as UTF-8 text');
  });
  return parseBackup(text);
}

async function importBackup(store) {
  try {
    const file = await store.services.filePicker.pickFile().catch(() => {
      throw new BackupError('The file could not be opened');
    });
    if (file) {
      const result = await mergeBackup(store, await readBackup(file));
      store.messages.showToast({text: describeImport(result)});
    }
  } catch (error) {
    throw error instanceof BackupError
      ? new Error(`Nothing was imported. ${error.message}.`)
      : error;
  }
}

/** The export and import rows of Settings. */
function BackupSettings() {
  const store = useStore();
  const exporting = useWrite(() => exportBackup(store), {isLocal: true});
  const importing = useWrite(() => importBackup(store), {isLocal: true});
  const contents = describeCounts({
    noteCount: store.stars.notes.items.length,
    groupCount: store.stars.groups.items.length,
    watchItemCount: store.watchlist.items.length,
  });
  return (
    <>
      <ListRow
        icon="upload"
        title="Export notes and watchlist"
        subtitle={
          store.session.isSignedIn
            ? contents || 'Nothing saved yet'
            : 'Watchlist only; sign in to include your notes'
        }
        disabled={exporting.isPending}
        onPress={exporting.run}
      />
      <Divider />
      <ListRow
        icon="download"
        title="Import from a file"
        subtitle="Adds what is missing and deletes nothing"
        disabled={importing.isPending}
        onPress={importing.run}
      />
    </>
  );
}

export default observer(BackupSettings);
