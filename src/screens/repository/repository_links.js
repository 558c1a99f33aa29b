import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from '../../components/controls/chip';
import {useOpenUrl} from '../../hooks/use_open_url';
import {GUTTER} from '../../theme/tokens';

/** One scrolling line of chips: a fork's parent, the website and the topics. */
export default function RepositoryLinks({repository}) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {parent, topics = []} = repository;
  const homepage = repository.homepage?.trim();
  if (!parent && !homepage && topics.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}>
      {parent && (
        <Chip
          icon="repo-forked"
          label={`Forked from ${parent.full_name}`}
          onPress={() =>
            navigation.push('Repository', {repoFullName: parent.full_name})
          }
        />
      )}
      {Boolean(homepage) && (
        <Chip
          icon="link"
          label="Website"
          onPress={() =>
            openUrl(homepage.includes('://') ? homepage : `https://${homepage}`)
          }
        />
      )}
      {topics.map(topic => (
        <Chip
          key={topic}
          label={topic}
          accessibilityLabel={`Topic ${topic}`}
          onPress={() =>
            navigation.push('Search', {
              query: `topic:${topic}`,
              scope: 'repositories',
            })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {marginHorizontal: -GUTTER, marginVertical: -4},
  chips: {gap: 6, paddingHorizontal: GUTTER},
});
