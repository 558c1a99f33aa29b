import {observer} from 'mobx-react-lite';
import {Fragment} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  createBriefRequest,
  createLanguagesRequest,
  createPicksRequest,
} from '../../api/feed';
import Button from '../../components/controls/button';
import Divider from '../../components/divider';
import SectionTitle from '../../components/section_title';
import EmptyState from '../../components/states/empty_state';
import ErrorState from '../../components/states/error_state';
import ResourceBanner from '../../components/states/resource_banner';
import ResourceView from '../../components/states/resource_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useResource} from '../../hooks/use_resource';
import BriefCard, {formatBriefDate} from './brief_card';
import LanguageBars from './language_bars';
import PickCollection from './pick_collection';
import {EMPTY_WATCHLIST, useWatchEntries} from './use_watch_entries';
import WatchRow from './watch_row';

const HEADLINE_COUNT = 4;
const WATCH_ROW_COUNT = 5;

function Section({title, detail, resource, children}) {
  return (
    <>
      <SectionTitle title={title} detail={detail} />
      <ResourceView
        resource={resource}
        layout="section"
        skeleton={<LinesSkeleton lineCount={5} />}>
        {children}
      </ResourceView>
    </>
  );
}

function BriefExcerpt({brief: {items, previousDate}, onOpen}) {
  return (
    <>
      <BriefCard headlines={items.slice(0, HEADLINE_COUNT)} />
      <View style={styles.links}>
        {items.length > HEADLINE_COUNT && (
          <Button
            variant="link"
            label={`All ${items.length} headlines`}
            onPress={onOpen}
          />
        )}
        {previousDate && (
          <Button
            variant="link"
            label="Earlier days"
            onPress={() => onOpen({date: previousDate})}
          />
        )}
      </View>
    </>
  );
}

function WatchlistSection({entries, hasSummaries, onShowAll}) {
  const changedCount = entries.filter(entry => entry.hasChanged).length;
  return (
    <>
      <SectionTitle
        title="Watchlist"
        detail={changedCount > 0 && `${changedCount} changed`}
      />
      {entries.length === 0 && <EmptyState isCompact {...EMPTY_WATCHLIST} />}
      {entries.slice(0, WATCH_ROW_COUNT).map(entry => (
        <Fragment key={`${entry.item.repoId} ${entry.item.repoFullName}`}>
          <WatchRow entry={entry} hasSummaries={hasSummaries} />
          <Divider />
        </Fragment>
      ))}
      {entries.length > WATCH_ROW_COUNT && (
        <Button
          variant="link"
          label={`All ${entries.length} watched`}
          onPress={onShowAll}
        />
      )}
    </>
  );
}

function renderPicks({collections}) {
  if (collections.length === 0) {
    return <EmptyState isCompact title="No picks yet" />;
  }
  return collections.map(collection => (
    <PickCollection key={collection.id} collection={collection} />
  ));
}

function Discover({navigation}) {
  const brief = useResource(createBriefRequest());
  const languages = useResource(createLanguagesRequest());
  const picks = useResource(createPicksRequest());
  const {resource: summaries, entries} = useWatchEntries();
  const resources = [brief, summaries, languages, picks];
  const refreshControl = useRefreshControl(...resources);
  const hasOnlyErrors = [brief, languages, picks].every(
    each => !each.hasData && each.error,
  );
  const date = brief.data?.date;
  const watchlistSection = (
    <WatchlistSection
      entries={entries}
      hasSummaries={summaries.hasData}
      onShowAll={() => navigation.push('Watchlist')}
    />
  );

  return (
    <>
      <ResourceBanner resource={brief} relatedResources={resources} />
      <ScrollView refreshControl={refreshControl}>
        {hasOnlyErrors ? (
          <>
            <ErrorState
              error={brief.error}
              source="feed"
              onRetry={() => resources.forEach(each => each.refresh())}
            />
            {entries.length > 0 && watchlistSection}
          </>
        ) : (
          <>
            <Section
              title="Daily brief"
              detail={date && formatBriefDate(date)}
              resource={brief}>
              {data => (
                <BriefExcerpt
                  brief={data}
                  onOpen={params => navigation.push('Brief', params)}
                />
              )}
            </Section>
            {watchlistSection}
            <Section
              title="Languages"
              detail="last 7 days"
              resource={languages}>
              {data => <LanguageBars trends={data.items} />}
            </Section>
            <Section title="Picks" resource={picks}>
              {renderPicks}
            </Section>
          </>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    columnGap: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});

export default observer(Discover);
