import {useNavigation} from '@react-navigation/native';
import {FlatList, useWindowDimensions, View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import LanguageLabel from '../../components/language_label';
import RepositoryName from '../../components/repository_name';
import Text from '../../components/text';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatTotalScore} from '../../utils/scores';

const CARD_WIDTH = 288;

function PickCard({pick: {repoFullName, summary, language, totalScore}}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  // The next card stays partly in view.
  const width = Math.min(CARD_WIDTH * fontScale, windowWidth - 3 * GUTTER);
  return (
    <Touchable
      onPress={() => navigation.push('Insight', {repoFullName})}
      style={[styles.card, {width}]}>
      <RepositoryName repoFullName={repoFullName} />
      <Text variant="summary" style={styles.summary}>
        {summary}
      </Text>
      <View style={styles.facts}>
        <LanguageLabel language={language} />
        <Text
          variant="meta"
          weight="bold"
          color="accentText"
          style={styles.score}>
          {formatTotalScore(totalScore)}
        </Text>
      </View>
    </Touchable>
  );
}

/** @param {{collection: import('../../api/feed_types').PickCollection}} props */
export default function PickCollection({collection}) {
  const styles = useStyles();
  return (
    <View style={styles.collection}>
      <View style={styles.heading}>
        <Text weight="semibold" role="heading">
          {collection.title}
        </Text>
        <Text variant="meta" color="muted">
          {collection.description}
        </Text>
      </View>
      <FlatList
        horizontal
        data={collection.items}
        initialNumToRender={2}
        keyExtractor={pick => pick.repoFullName}
        renderItem={({item}) => <PickCard pick={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  collection: {gap: 10, paddingBottom: 20},
  heading: {paddingHorizontal: GUTTER},
  cards: {gap: 12, paddingHorizontal: GUTTER},
  card: {
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexGrow: 1,
    gap: 6,
    padding: 14,
  },
  summary: {flexGrow: 1},
  facts: {flexDirection: 'row'},
  score: {marginLeft: 'auto'},
}));
