import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {createDeepDiveRequest} from '../../api/feed';
import Button from '../../components/controls/button';
import Icon from '../../components/icon';
import RepositoryTitle from '../../components/repository_title';
import SectionTitle from '../../components/section_title';
import EmptyState from '../../components/states/empty_state';
import ResourceView from '../../components/states/resource_view';
import {RowsSkeleton} from '../../components/states/skeleton';
import Tag from '../../components/tag';
import Text from '../../components/text';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {FREE_DAILY_DEEP_DIVES} from '../../stores/DeepDives';
import {GUTTER, TYPOGRAPHY} from '../../theme/tokens';

function hasContent({coreFeatures, useCases}) {
  return coreFeatures.length + useCases.length > 0;
}

function TechStack({names}) {
  return (
    <>
      <SectionTitle title="Tech stack" />
      <View style={[styles.section, styles.tags]}>
        {names.map(name => (
          <Tag key={name} label={name} />
        ))}
        {names.length === 0 && (
          <Text color="muted">It has no language or manifest.</Text>
        )}
      </View>
    </>
  );
}

function SentenceList({title, icon, sentences, emptyText}) {
  const lineHeight =
    TYPOGRAPHY.body.lineHeight * useWindowDimensions().fontScale;
  return (
    <>
      <SectionTitle title={title} />
      <View style={styles.section}>
        {sentences.map(sentence => (
          <View key={sentence} style={styles.sentence}>
            <View style={[styles.bullet, {height: lineHeight}]}>
              <Icon name={icon} color="accentText" />
            </View>
            <Text selectable style={styles.sentenceText}>
              {sentence}
            </Text>
          </View>
        ))}
        {sentences.length === 0 && <Text color="muted">{emptyText}</Text>}
      </View>
    </>
  );
}

function Findings({deepDive, action}) {
  return (
    <>
      <SentenceList
        title="Core features"
        icon="check"
        sentences={deepDive.coreFeatures}
        emptyText="Its README lists no features."
      />
      <SentenceList
        title="Use cases"
        icon="light-bulb"
        sentences={deepDive.useCases}
        emptyText="Its README names no use cases."
      />
      <Text variant="meta" color="muted" style={styles.source}>
        Taken from the project’s README and manifests.
      </Text>
      <Button {...action} style={styles.action} />
    </>
  );
}

function DeepDive({navigation, route}) {
  const {repoFullName} = route.params;
  const {deepDives, pro} = useStore();
  const canOpen = deepDives.canOpen(repoFullName);
  const resource = useResource(
    canOpen ? createDeepDiveRequest(repoFullName) : null,
  );
  const isShowingContent = resource.hasData && hasContent(resource.data);

  useEffect(() => {
    if (isShowingContent) {
      deepDives.recordUse(repoFullName);
    }
  }, [deepDives, repoFullName, isShowingContent]);

  if (!canOpen) {
    return (
      <ScrollView>
        <EmptyState
          icon="lock"
          title="Today’s free deep dives are used"
          message="They renew at midnight. Pro has no limit."
          action={{
            label: 'See Pro',
            variant: 'primary',
            onPress: () => navigation.push('Paywall'),
          }}
        />
      </ScrollView>
    );
  }

  const allowanceText = pro.isPro
    ? null
    : `${deepDives.getRemainingCount()} of ${FREE_DAILY_DEEP_DIVES} free deep dives left today`;
  const openAction = {
    icon: 'repo',
    label: 'Open repository',
    onPress: () => navigation.push('Repository', {repoFullName}),
  };
  return (
    <ResourceView resource={resource} skeleton={<RowsSkeleton rowCount={5} />}>
      {deepDive => (
        <>
          <View style={styles.heading}>
            <RepositoryTitle repoFullName={deepDive.repoFullName} />
            {allowanceText && (
              <Text variant="meta" color="muted">
                {allowanceText}
              </Text>
            )}
          </View>
          <TechStack names={deepDive.techStack} />
          {isShowingContent ? (
            <Findings deepDive={deepDive} action={openAction} />
          ) : (
            <EmptyState
              icon="book"
              title={
                deepDive.isProvisional
                  ? 'Its README has not been analyzed yet'
                  : 'Its README lists no features or use cases'
              }
              message={allowanceText && 'This did not use a free deep dive.'}
              action={openAction}
            />
          )}
        </>
      )}
    </ResourceView>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 8, paddingHorizontal: GUTTER, paddingTop: 16},
  section: {gap: 10, paddingHorizontal: GUTTER},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  sentence: {flexDirection: 'row', gap: 10},
  bullet: {justifyContent: 'center'},
  sentenceText: {flex: 1},
  source: {paddingHorizontal: GUTTER, paddingTop: 24},
  action: {marginHorizontal: GUTTER, marginTop: 12},
});

export default observer(DeepDive);
