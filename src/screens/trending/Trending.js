import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {createTrendingRequest} from '../../api/feed';
import TrendingRow from '../../components/cells/trending_row';
import ScreenHeader from '../../components/header/screen_header';
import SearchButton from '../../components/header/search_button';
import ResourceList from '../../components/states/resource_list';
import Text from '../../components/text';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {formatTimeAgo} from '../../utils/dates';
import {getGainLabel} from './periods';
import TrendingFilters from './trending_filters';

function ListStatus({list, unseenCount}) {
  const parts = [
    `Updated ${formatTimeAgo(list.updatedAt)}`,
    unseenCount > 0 && `${unseenCount} new since your last visit`,
    list.rankingSource === 'computed' && 'Ranked by Starwake from stars gained',
  ];
  return (
    <Text variant="meta" color="muted" style={styles.status}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

function getEmptyState(settings, resource) {
  const language = settings.trendingLanguage;
  if (language === null) {
    return {
      icon: 'flame',
      title: 'No trends collected yet',
      message: 'The next list appears here as soon as it has been read.',
      action: {label: 'Refresh', onPress: resource.refresh},
    };
  }
  return {
    icon: 'flame',
    title: resource.data?.date
      ? `Nothing is trending in ${language} ${getGainLabel(settings.trendingPeriod)}`
      : `No ${language} list for this period`,
    message: 'Try another period or language.',
    action: {
      label: 'Show all languages',
      onPress: () => settings.update({trendingLanguage: null}),
    },
  };
}

function Trending({navigation}) {
  const {settings, trendingVisits} = useStore();
  const isFocused = useIsFocused();
  const {trendingPeriod: period, trendingLanguage: language} = settings;
  const resource = useResource(createTrendingRequest({period, language}));
  const list = resource.data;
  const unseenItems = list ? trendingVisits.getUnseenItems(list) : [];

  useEffect(() => {
    if (isFocused && list?.items.length > 0) {
      trendingVisits.recordView(list);
    }
  }, [trendingVisits, list, isFocused]);

  const openInsight = useCallback(
    item => navigation.push('Insight', {repoFullName: item.repoFullName, item}),
    [navigation],
  );

  return (
    <>
      <ScreenHeader>
        <SearchButton />
      </ScreenHeader>
      <TrendingFilters availableLanguages={list?.availableLanguages} />
      <ResourceList
        key={resource.request.key}
        resource={resource}
        header={
          list?.updatedAt && (
            <ListStatus list={list} unseenCount={unseenItems.length} />
          )
        }
        empty={getEmptyState(settings, resource)}
        keyExtractor={item => item.repoFullName}
        renderItem={({item}) => (
          <TrendingRow
            item={item}
            gainLabel={getGainLabel(period)}
            isUnseen={unseenItems.includes(item)}
            onPress={openInsight}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: GUTTER, paddingTop: 6},
});

export default observer(Trending);
