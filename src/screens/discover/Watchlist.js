import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import EmptyState from '../../components/states/empty_state';
import ResourceList from '../../components/states/resource_list';
import {EMPTY_WATCHLIST, useWatchEntries} from './use_watch_entries';
import WatchRow from './watch_row';

function Watchlist() {
  const {resource, entries} = useWatchEntries();
  if (entries.length === 0) {
    return (
      <ScrollView>
        <EmptyState {...EMPTY_WATCHLIST} />
      </ScrollView>
    );
  }
  return (
    <ResourceList
      resource={resource}
      items={entries}
      keyExtractor={({item}) => `${item.repoId} ${item.repoFullName}`}
      renderItem={({item}) => (
        <WatchRow entry={item} hasSummaries={resource.hasData} />
      )}
    />
  );
}

export default observer(Watchlist);
