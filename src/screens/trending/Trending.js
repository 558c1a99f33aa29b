import {observer} from 'mobx-react-lite';
import {createTrendingRequest} from '../../api/feed';
import EmptyState from '../../components/states/empty_state';
import ResourceView from '../../components/states/resource_view';
import {RowsSkeleton} from '../../components/states/skeleton';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {getGainLabel} from './periods';
import TrendingFilters from './trending_filters';
import TrendingRows from './trending_rows';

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

function Trending() {
  const {settings} = useStore();
  const {trendingPeriod: period, trendingLanguage: language} = settings;
  const resource = useResource(createTrendingRequest({period, language}));
  return (
    <>
      <TrendingFilters availableLanguages={resource.data?.availableLanguages} />
      <ResourceView
        key={resource.request.key}
        resource={resource}
        skeleton={<RowsSkeleton />}>
        {list => (
          <>
            <TrendingRows list={list} />
            {list.items.length === 0 && (
              <EmptyState {...getEmptyState(settings, resource)} />
            )}
          </>
        )}
      </ResourceView>
    </>
  );
}

export default observer(Trending);
