import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {memo, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  createTreeEntriesRequest,
  MAX_LISTED_ENTRY_COUNT,
} from '../../api/github/contents';
import ListRow from '../../components/cells/list_row';
import SearchField from '../../components/controls/search_field';
import Banner from '../../components/states/banner';
import ResourceList from '../../components/states/resource_list';
import Text from '../../components/text';
import {useDeferredHasData} from '../../hooks/use_deferred_has_data';
import {useResource} from '../../hooks/use_resource';
import {GUTTER} from '../../theme/tokens';
import {formatBytes, formatNumber} from '../../utils/numbers';

const FILTERABLE_ENTRY_COUNT = 30;
const NO_ENTRIES = [];
const ENTRY_TYPES = {
  dir: {icon: 'file-directory-fill', iconColor: 'accent', label: 'Folder'},
  file: {icon: 'file'},
  symlink: {icon: 'file-symlink-file', label: 'Symbolic link'},
  submodule: {icon: 'file-submodule', iconColor: 'accent', label: 'Submodule'},
};

const EntryRow = memo(function EntryRow({location, entry}) {
  const navigation = useNavigation();
  const {icon, iconColor, label} = ENTRY_TYPES[entry.type];
  const detail = label ?? formatBytes(entry.size);
  const path = location.path ? `${location.path}/${entry.name}` : entry.name;
  return (
    <ListRow
      testID="directory-entry"
      aria-label={`${entry.name}, ${detail}`}
      icon={icon}
      iconColor={iconColor}
      title={entry.name}
      trailing={
        entry.type === 'dir' ? undefined : (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )
      }
      onPress={() => navigation.push('Path', {...location, path})}
    />
  );
});

/** The entries of the directory that `resource` holds. `empty` is for a repository without commits. */
function DirectoryList({location, resource, header, empty}) {
  const [query, setQuery] = useState('');
  const directory = resource.data;
  const tree = useResource(
    directory?.entries.length >= MAX_LISTED_ENTRY_COUNT
      ? createTreeEntriesRequest(location.repoFullName, directory.sha)
      : null,
  );
  const hasTree = useDeferredHasData(tree);
  const entries = (hasTree ? tree.data : directory?.entries) ?? NO_ENTRIES;
  const term = query.trim().toLowerCase();
  const matches = useMemo(
    () => entries.filter(entry => entry.name.toLowerCase().includes(term)),
    [entries, term],
  );
  return (
    <ResourceList
      resource={resource}
      items={matches}
      header={
        <>
          {header}
          {tree.error && (
            <Banner
              icon="alert"
              text={`Only the first ${formatNumber(entries.length)} entries could be loaded`}
              action={{label: 'Retry', onPress: tree.refresh}}
            />
          )}
          {(entries.length >= FILTERABLE_ENTRY_COUNT || query !== '') && (
            <SearchField
              placeholder={`Filter ${formatNumber(entries.length)} entries`}
              value={query}
              onChangeText={setQuery}
              style={styles.filter}
            />
          )}
        </>
      }
      empty={
        term
          ? {icon: 'search', title: `No name contains “${query.trim()}”`}
          : empty
      }
      keyExtractor={entry => entry.name}
      getItemType={entry => entry.type}
      renderItem={({item}) => <EntryRow location={location} entry={item} />}
    />
  );
}

const styles = StyleSheet.create({
  filter: {marginHorizontal: GUTTER, marginVertical: 8},
});

export default observer(DirectoryList);
