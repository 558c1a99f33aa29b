import {observer} from 'mobx-react-lite';
import {Fragment, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStagedItems} from '../../hooks/use_staged_items';
import {buildTimelineItems} from '../../utils/timeline_items';
import GroupHeader from '../cells/group_header';
import ResourceList from '../states/resource_list';
import {RowsSkeleton} from '../states/skeleton';
import ConversationComment from './conversation_comment';
import TimelineEvent from './timeline_event';
import {useTimelineScroll} from './use_timeline_scroll';

const NO_ITEMS = [];
// Comments are slow to mount, so fewer than usual are drawn ahead.
const DRAW_DISTANCE = 150;
const FIRST_DRAW = {initialDrawBatchSize: 2};
const EMPTY_STATE = {isCompact: true, title: 'No comments yet'};

/**
 * The description and the paged timeline of an issue or pull request, as one list.
 * It scrolls to the comment that the route's `commentId` param names.
 *
 * @param {object} props
 * @param {object} props.conversation From `useConversation`, with its `issue` loaded.
 * @param {*} [props.header] Drawn above the description.
 * @param {Array} [props.summary] Keyed sections, drawn between the description and the timeline.
 * @param {object[]} [props.relatedResources] Share the banner and pull to refresh.
 */
function Conversation({
  conversation,
  header,
  summary = [],
  relatedResources = [],
}) {
  const {repoFullName, issue, issueResource, timeline, markdownContext} =
    conversation;
  const events = timeline.items;
  const items = useMemo(
    () => buildTimelineItems(events, {repoFullName, issue}),
    [events, repoFullName, issue],
  );
  // Each section, and then the rows, mount in a task of their own.
  const sections = [
    <Fragment key="header">{header}</Fragment>,
    <ConversationComment
      key="description"
      conversation={conversation}
      comment={issue}
    />,
    ...summary,
    <GroupHeader key="activity" title="Activity" />,
  ];
  const shownSections = useStagedItems(sections, {stepSize: 1});
  const hasAllSections = shownSections.length === sections.length;
  const {listRef, highlightedId, onLoad} = useTimelineScroll(
    items,
    timeline,
    hasAllSections,
  );

  function renderItem({item}) {
    return item.type === 'comment' ? (
      <ConversationComment
        conversation={conversation}
        comment={item.comment}
        isHighlighted={item.comment.id === highlightedId}
      />
    ) : (
      <TimelineEvent item={item} context={markdownContext} />
    );
  }

  return (
    <ResourceList
      resource={timeline}
      items={items}
      listRef={listRef}
      onLoad={onLoad}
      relatedResources={[
        issueResource,
        conversation.repositoryResource,
        conversation.reactions,
        ...relatedResources,
      ]}
      data={hasAllSections ? items : NO_ITEMS}
      header={<View style={styles.header}>{shownSections}</View>}
      footer={<View style={styles.footer} />}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      empty={hasAllSections ? EMPTY_STATE : null}
      skeleton={hasAllSections ? <RowsSkeleton rowCount={2} /> : null}
      ItemSeparatorComponent={null}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 8},
  footer: {paddingBottom: 16},
});

export default observer(Conversation);
