import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Touchable from '../../components/controls/touchable';
import RepositoryName from '../../components/repository_name';
import {TARGET_SIZE} from '../../theme/tokens';

export default function RepositoryLink({repoFullName}) {
  const navigation = useNavigation();
  return (
    <Touchable
      dimsOnPress
      role="link"
      onPress={() => navigation.push('Repository', {repoFullName})}
      style={styles.link}>
      <RepositoryName repoFullName={repoFullName} numberOfLines={1} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {justifyContent: 'center', minHeight: TARGET_SIZE},
});
