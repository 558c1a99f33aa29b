import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chip from '../../components/controls/chip';
import SegmentedControl from '../../components/controls/segmented_control';
import {LanguageDot} from '../../components/language_label';
import PickerSheet from '../../components/sheets/picker_sheet';
import {useIsNarrow} from '../../hooks/use_is_narrow';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {PERIODS} from './periods';

const ALL_LANGUAGES = 'All languages';

function TrendingFilters({availableLanguages}) {
  const {settings} = useStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Kept from the last loaded list, so the picker still works while another list fails.
  const [languages, setLanguages] = useState([]);
  if (availableLanguages && availableLanguages !== languages) {
    setLanguages(availableLanguages);
  }
  const languageLabel = settings.trendingLanguage ?? ALL_LANGUAGES;
  const isAbbreviated = useIsNarrow() && settings.trendingLanguage === null;
  const options = [null, ...languages].map(language => ({
    value: language,
    label: language ?? ALL_LANGUAGES,
    leading: <LanguageDot language={language} />,
  }));

  return (
    <View style={styles.filters}>
      <SegmentedControl
        options={PERIODS}
        value={settings.trendingPeriod}
        onChange={trendingPeriod => settings.update({trendingPeriod})}
        style={styles.periods}
      />
      <Chip
        opensPicker
        icon={isAbbreviated && 'code'}
        label={isAbbreviated ? 'All' : languageLabel}
        accessibilityLabel={`Language: ${languageLabel}`}
        isSelected={settings.trendingLanguage !== null}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Language"
        searchPlaceholder="Search languages"
        options={options}
        selectedValues={[settings.trendingLanguage]}
        onSelect={trendingLanguage => {
          settings.update({trendingLanguage});
          setIsPickerOpen(false);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
  periods: {flexGrow: 1, minWidth: 180},
});

export default observer(TrendingFilters);
