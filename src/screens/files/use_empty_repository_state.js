import {useNavigation} from '@react-navigation/native';
import {useWritableBranch} from './use_writable_branch';

/** Returns the EmptyState props of a repository without files. The caller must be an `observer`. */
export function useEmptyRepositoryState(location) {
  const navigation = useNavigation();
  const branch = useWritableBranch(location);
  const {repoFullName} = location;
  return {
    icon: 'repo',
    title: 'This repository is empty',
    message: 'Its files appear here after the first commit.',
    action: branch && {
      label: 'Create a file',
      onPress: () =>
        navigation.push('NewFile', {repoFullName, branch, directory: ''}),
    },
  };
}
