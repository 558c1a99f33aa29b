import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import EmptyState from '../../components/states/empty_state';
import PendingView from '../../components/states/pending_view';
import {useRepository} from '../../hooks/use_repository';
import {formatRef} from '../../utils/refs';

/** GitHub answers alike for a missing path and a hidden repository. Reading the repository tells them apart. */
function MissingPath({location: {repoFullName, ref, path}}) {
  const navigation = useNavigation();
  const repository = useRepository(repoFullName);
  if (!repository.hasData) {
    return <PendingView resource={repository} />;
  }
  const refName = formatRef(ref ?? repository.data.default_branch);
  return (
    <ScrollView>
      <EmptyState
        icon="file-directory"
        title="Nothing at this path"
        message={`${refName} has no ${path || 'files'}. It may have been moved or deleted.`}
        action={{
          label: 'Browse files',
          onPress: () =>
            navigation.replace('Repository', {repoFullName, tab: 'code'}),
        }}
      />
    </ScrollView>
  );
}

export default observer(MissingPath);
