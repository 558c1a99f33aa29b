import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import FieldError from '../../components/controls/field_error';
import SearchField from '../../components/controls/search_field';
import SegmentedControl from '../../components/controls/segmented_control';
import {useOpenUrl} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {getUrlForReference} from '../../utils/github_links';
import {cleanQuery, getQueryError} from '../../utils/search_queries';
import {DEFAULT_SCOPE, SCOPE_OPTIONS} from './scopes';
import SearchResults from './search_results';
import SearchSuggestions from './search_suggestions';

/** A layer of the screen. A hidden one keeps its loaded pages and scroll position. */
function Layer({isVisible, children}) {
  return (
    <View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
      {children}
    </View>
  );
}

export default function Search({route}) {
  const {config, recentSearches} = useStore();
  const openUrl = useOpenUrl();
  const {query: initialText = '', scope: initialScope = DEFAULT_SCOPE} =
    route.params ?? {};
  const [text, setText] = useState(initialText);
  const [scope, setScope] = useState(initialScope);
  // The submitted query, and the scopes in which it has been viewed.
  const [submitted, setSubmitted] = useState(
    initialText
      ? {query: cleanQuery(initialText), scopes: [initialScope]}
      : null,
  );
  const query = cleanQuery(text);
  const error = getQueryError(query);
  const url = getUrlForReference(text, config.githubWebUrl);
  const showsResults = submitted?.query === query;

  function runSearch(search) {
    if (search.query === '' || getQueryError(search.query)) {
      return;
    }
    Keyboard.dismiss();
    setText(search.query);
    setScope(search.scope);
    setSubmitted({query: search.query, scopes: [search.scope]});
    recentSearches.addSearch(search);
  }

  function changeScope(newScope) {
    setScope(newScope);
    if (submitted && !showsResults) {
      setSubmitted(null);
    } else if (submitted && !submitted.scopes.includes(newScope)) {
      setSubmitted({query, scopes: [...submitted.scopes, newScope]});
    }
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search or paste a link"
          autoFocus={initialText === ''}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() =>
            url ? openUrl(url) : runSearch({query, scope})
          }
        />
        <FieldError error={url ? undefined : error} />
        <SegmentedControl
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={changeScope}
        />
      </View>
      <View style={styles.content}>
        {submitted?.scopes.map(viewedScope => (
          <Layer
            key={`${viewedScope} ${submitted.query}`}
            isVisible={showsResults && viewedScope === scope}>
            <SearchResults scope={viewedScope} query={submitted.query} />
          </Layer>
        ))}
        {!showsResults && (
          <SearchSuggestions
            query={query}
            scope={scope}
            onOpen={url ? () => openUrl(url) : undefined}
            onSearch={runSearch}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 4,
    paddingBottom: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
  },
  content: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none', zIndex: -1},
});
