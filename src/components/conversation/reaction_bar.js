import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {setReaction} from '../../api/github/reactions';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatCompactNumber} from '../../utils/numbers';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import Text from '../text';

function ReactionPill({label, isOwn, isBusy, onPress, children}) {
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, isOwn && styles.own, isBusy && styles.busy]}>
      {children}
    </View>
  );
  return onPress ? (
    <Touchable
      dimsOnPress
      aria-label={label}
      aria-selected={isOwn}
      onPress={onPress}
      style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.target}>
      {pill}
    </View>
  );
}

/**
 * The reactions to a comment, issue or pull request. Its smiley unfolds the unused ones.
 *
 * @param {object} props
 * @param {string} props.subjectId A node id.
 * @param {object[]} props.reactions From utils/reactions.js.
 * @param {(reactionGroups: object[]) => Promise<*> | void} props.onChange Updates `reactions`.
 */
function ReactionBar({
  subjectId,
  reactions,
  canReact,
  startsExpanded = false,
  onChange,
}) {
  const styles = useStyles();
  const {api} = useStore();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const write = useWrite(async ({content, isOwn}) => {
    const groups = await setReaction(api, {
      subjectId,
      content,
      isAdded: !isOwn,
    });
    await onChange(groups);
    setIsExpanded(false);
  });
  const isEnabled = canReact && !write.isDisabled;
  const shownReactions = reactions.filter(
    ({count}) => count > 0 || (isExpanded && isEnabled),
  );
  if (shownReactions.length === 0 && !isEnabled) {
    return <View style={styles.spacer} />;
  }
  return (
    <View style={styles.bar}>
      {isEnabled && (
        <ReactionPill
          label={isExpanded ? 'Hide reactions' : 'Add a reaction'}
          onPress={() => setIsExpanded(!isExpanded)}>
          <Icon name={isExpanded ? 'x' : 'smiley'} />
        </ReactionPill>
      )}
      {shownReactions.map(reaction => (
        <ReactionPill
          key={reaction.content}
          label={`${reaction.label}, ${reaction.count}`}
          isOwn={reaction.isOwn}
          isBusy={write.isPending}
          onPress={isEnabled ? () => write.run(reaction) : undefined}>
          <Text variant="summary">{reaction.emoji}</Text>
          {reaction.count > 0 && (
            <Text
              variant="meta"
              weight={reaction.isOwn ? 'bold' : 'medium'}
              color={reaction.isOwn ? 'accentText' : 'muted'}>
              {formatCompactNumber(reaction.count)}
            </Text>
          )}
        </ReactionPill>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {columnGap: 6, flexDirection: 'row', flexWrap: 'wrap', marginTop: 2},
  spacer: {height: 10},
  target: {justifyContent: 'center', minHeight: TARGET_SIZE},
  pill: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderColor: colors.fill,
    borderRadius: 14,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 4,
    justifyContent: 'center',
    minHeight: 28,
    minWidth: TARGET_SIZE,
    paddingHorizontal: 8,
  },
  own: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  busy: {opacity: 0.6},
}));

export default observer(ReactionBar);
