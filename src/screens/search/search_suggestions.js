import {observer} from 'mobx-react-lite';
import {Fragment} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import GroupHeader from '../../components/cells/group_header';
import ListRow from '../../components/cells/list_row';
import Button from '../../components/controls/button';
import IconButton from '../../components/controls/icon_button';
import Divider from '../../components/divider';
import EmptyState from '../../components/states/empty_state';
import {useStore} from '../../hooks/use_store';
import {SCOPES} from './scopes';

function RecentSearchRow({search, onSearch}) {
  const {recentSearches} = useStore();
  return (
    <View style={styles.recentRow}>
      <View style={styles.recentText}>
        <ListRow
          icon="history"
          title={search.query}
          subtitle={SCOPES[search.scope].label}
          trailing={null}
          onPress={() => onSearch(search)}
        />
      </View>
      <IconButton
        icon="x"
        size={16}
        color="muted"
        label={`Remove ${search.query}`}
        onPress={() => recentSearches.removeSearch(search.query)}
      />
    </View>
  );
}

/** What can be done with the unsubmitted `query`, and the recent searches that contain it. */
function SearchSuggestions({query, scope, onOpen, onSearch}) {
  const {recentSearches, messages} = useStore();
  const {icon, plural, advice} = SCOPES[scope];
  const searches = recentSearches.items.filter(search =>
    search.query.toLowerCase().includes(query.toLowerCase()),
  );

  function clearSearches() {
    const {items} = recentSearches;
    recentSearches.replaceSearches([]);
    messages.showToast({
      text: 'Recent searches cleared',
      action: {
        label: 'Undo',
        onPress: () => recentSearches.replaceSearches(items),
      },
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag">
      {onOpen && (
        <>
          <ListRow icon="link" title={`Open ${query}`} onPress={onOpen} />
          <Divider />
        </>
      )}
      {query !== '' && (
        <ListRow
          icon="search"
          title={`Search ${plural} for “${query}”`}
          onPress={() => onSearch({query, scope})}
        />
      )}
      {searches.length > 0 && <GroupHeader title="Recent searches" />}
      {searches.map(search => (
        <Fragment key={search.query}>
          <RecentSearchRow search={search} onSearch={onSearch} />
          <Divider />
        </Fragment>
      ))}
      {query === '' &&
        (searches.length > 0 ? (
          <Button
            variant="link"
            label="Clear recent searches"
            onPress={clearSearches}
          />
        ) : (
          <EmptyState
            icon={icon}
            title={`Search ${plural} on GitHub`}
            message={advice}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  recentRow: {alignItems: 'center', flexDirection: 'row', paddingRight: 8},
  recentText: {flex: 1},
});

export default observer(SearchSuggestions);
