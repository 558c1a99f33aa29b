import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/controls/button';

export default function InsightActions({insight}) {
  const navigation = useNavigation();
  const {repoFullName} = insight;
  return (
    <View style={styles.actions}>
      <Button
        icon="repo"
        label="Open"
        accessibilityLabel="Open repository"
        onPress={() => navigation.push('Repository', {repoFullName})}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1},
});
