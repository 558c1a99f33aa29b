import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import ListRow from '../cells/list_row';
import SearchField from '../controls/search_field';
import Divider from '../divider';
import Icon from '../icon';
import ResourceBanner from '../states/resource_banner';
import ResourceFallback from '../states/resource_fallback';
import Text from '../text';
import {SheetFlatList} from './scrollables';
import Sheet from './sheet';

const SEARCHABLE_OPTION_COUNT = 8;

const OptionList = observer(function OptionList({
  options,
  selectedValues,
  onSelect,
  onSearch,
  searchPlaceholder = 'Search',
  emptyText = 'Nothing to choose from',
  resource,
  header,
}) {
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  const term = query.trim().toLowerCase();
  const isSearchable = options.length >= SEARCHABLE_OPTION_COUNT || term !== '';
  const matches = options.filter(({label}) =>
    label.toLowerCase().includes(term),
  );

  useEffect(() => {
    onSearch?.(query.trim());
  }, [onSearch, query]);

  function renderOption({item: {value, label, ...rowProps}}) {
    const isSelected = selectedValues.includes(value);
    return (
      <ListRow
        {...rowProps}
        title={label}
        aria-selected={isSelected}
        trailing={isSelected ? <Icon name="check" color="accentText" /> : null}
        onPress={() => onSelect(value)}
      />
    );
  }

  // A searchable sheet keeps its height while the matches narrow.
  const listHeight = isSearchable ? {height: height * 0.6} : null;
  return (
    <View style={[styles.list, listHeight]}>
      {header}
      {isSearchable && (
        <SearchField
          placeholder={searchPlaceholder}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {resource && <ResourceBanner resource={resource} />}
      <SheetFlatList
        data={matches}
        extraData={selectedValues}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        initialNumToRender={14}
        ListEmptyComponent={
          resource && !resource.hasData ? (
            <ResourceFallback resource={resource} />
          ) : (
            <Text color="muted" style={styles.empty}>
              {term ? `No match for “${query.trim()}”` : emptyText}
            </Text>
          )
        }
      />
    </View>
  );
});

/**
 * A searchable list of choices. For a single choice, close it in `onSelect`.
 *
 * @param {object} props
 * @param {{value: *, label: string, subtitle?: string, icon?: string, leading?: *}[]} props.options
 * @param {Array} props.selectedValues
 * @param {(term: string) => void} [props.onSearch] Receives the search text, which is empty on each opening.
 * @param {object} [props.resource] The source of `options`, for its loading and error states.
 */
export default function PickerSheet({
  isOpen,
  onClose,
  title,
  footer,
  ...listProps
}) {
  return (
    <Sheet
      hasOwnList
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={footer}>
      <OptionList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flexShrink: 1, paddingBottom: 12},
  search: {marginBottom: 4, marginHorizontal: GUTTER},
  empty: {padding: 32, textAlign: 'center'},
});
