import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import EmptyState from '../../components/states/empty_state';
import Text from '../../components/text';
import {GUTTER, RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatDate} from '../../utils/dates';
import {splitRepoFullName} from '../../utils/repository_names';

const HEADLINE_ICONS = {
  leader: 'trophy',
  debut: 'rocket',
  climber: 'arrow-up',
  streak: 'flame',
  return: 'history',
  mostStars: 'star',
  languageLeader: 'code',
};

export function formatBriefDate(date) {
  return formatDate(date, 'EEEE, MMMM d');
}

function Headline({headline: {kind, title, repoFullName}}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {name} = splitRepoFullName(repoFullName);
  return (
    <Touchable
      onPress={() => navigation.push('Insight', {repoFullName})}
      style={styles.headline}>
      <Icon
        name={HEADLINE_ICONS[kind] ?? 'graph'}
        size={18}
        color="accentText"
      />
      <Text variant="summary" style={styles.title}>
        <Text variant="inherit" weight="semibold">
          {name}
        </Text>
        {title.slice(name.length)}
      </Text>
    </Touchable>
  );
}

/** @param {{headlines: import('../../api/feed_types').Headline[]}} props */
export default function BriefCard({headlines}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {headlines.map(headline => (
        <Headline key={headline.repoFullName} headline={headline} />
      ))}
      {headlines.length === 0 && (
        <EmptyState
          isCompact
          title="No brief yet"
          message="It appears once the day’s list has been read."
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.card,
    marginHorizontal: GUTTER,
    overflow: 'hidden',
    paddingVertical: 6,
  },
  headline: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  title: {flex: 1},
}));
