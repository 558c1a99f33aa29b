import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/controls/button';
import StarButton from '../../components/star_button';
import {useIsNarrow} from '../../hooks/use_is_narrow';
import {useStore} from '../../hooks/use_store';

export default function InsightActions({insight}) {
  const navigation = useNavigation();
  const {deepDives} = useStore();
  const {repoFullName} = insight;
  const isNarrow = useIsNarrow();
  const buttonStyle = [styles.action, isNarrow && styles.narrow];

  function openDeepDive() {
    const next = {name: 'DeepDive', params: {repoFullName}};
    if (deepDives.canOpen(repoFullName)) {
      navigation.push(next.name, next.params);
    } else {
      navigation.push('Paywall', {next});
    }
  }

  return (
    <View style={styles.actions}>
      <StarButton
        repoFullName={repoFullName}
        repoId={insight.repoId}
        variant="primary"
        style={styles.action}
      />
      <Button label="Deep dive" onPress={openDeepDive} style={buttonStyle} />
      <Button
        icon={isNarrow ? undefined : 'repo'}
        label="Open"
        accessibilityLabel="Open repository"
        onPress={() => navigation.push('Repository', {repoFullName})}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1},
  narrow: {paddingHorizontal: 6},
});
