import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import Avatar from '../avatar';
import Touchable from '../controls/touchable';
import Divider from '../divider';
import Icon from '../icon';
import Text from '../text';
import LabelTag from './label_tag';
import {
  ASSIGNEES_FIELD,
  LABELS_FIELD,
  MILESTONE_FIELD,
} from './metadata_fields';
import MetadataSheet from './metadata_sheet';

function MetadataRow({conversation, field, renderItem}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {canEditMetadata} = conversation.permissions;
  const items = field.getItems(conversation.issue);
  if (items.length === 0 && !canEditMetadata) {
    return null;
  }
  const names = items.map(item => field.getOption(item).label);
  const label = `${field.title}: ${names.join(', ') || 'None'}`;
  const content = (
    <>
      <Icon name={field.icon} />
      <View style={styles.content}>
        <Text variant="summary" color="muted" style={styles.title}>
          {field.title}
        </Text>
        <View style={styles.values}>
          {items.length > 0 ? (
            items.map(renderItem)
          ) : (
            <Text variant="summary" color="muted">
              None
            </Text>
          )}
        </View>
      </View>
    </>
  );
  return (
    <>
      <Divider />
      {canEditMetadata ? (
        <>
          <Touchable
            aria-label={label}
            onPress={() => setIsSheetOpen(true)}
            style={styles.row}>
            {content}
            <Icon name="chevron-right" />
          </Touchable>
          <MetadataSheet
            conversation={conversation}
            field={field}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      ) : (
        <View accessible aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
    </>
  );
}

function renderLabel(label) {
  return <LabelTag key={label.name} label={label} />;
}

function renderAssignee(user) {
  return (
    <View key={user.login} style={styles.assignee}>
      <Avatar login={user.login} url={user.avatar_url} />
      <Text variant="summary" numberOfLines={1} style={styles.login}>
        {user.login}
      </Text>
    </View>
  );
}

function renderMilestone(milestone) {
  return (
    <Text key={milestone.number} variant="summary">
      {milestone.title}
    </Text>
  );
}

/** The labels, assignees and milestone of `conversation`, each editable where the user may triage. */
function IssueMetadata({conversation}) {
  return (
    <>
      <MetadataRow
        conversation={conversation}
        field={LABELS_FIELD}
        renderItem={renderLabel}
      />
      <MetadataRow
        conversation={conversation}
        field={ASSIGNEES_FIELD}
        renderItem={renderAssignee}
      />
      <MetadataRow
        conversation={conversation}
        field={MILESTONE_FIELD}
        renderItem={renderMilestone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  // Values that do not fit beside the title move below it.
  content: {
    alignItems: 'center',
    columnGap: 16,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
  },
  title: {minWidth: 72},
  values: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%'},
  login: {flexShrink: 1},
  assignee: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    marginRight: 4,
    maxWidth: '100%',
  },
});

export default memo(IssueMetadata);
