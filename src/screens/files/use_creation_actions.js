import {useNavigation} from '@react-navigation/native';
import {useWritableBranch} from './use_writable_branch';

/** Returns the New file and New branch menu entries of a directory, or none without push access. */
export function useCreationActions(location) {
  const navigation = useNavigation();
  const branch = useWritableBranch(location);
  const {repoFullName, path: directory} = location;
  if (!branch) {
    return [];
  }
  return [
    {
      title: 'New file',
      onPress: () =>
        navigation.push('NewFile', {repoFullName, branch, directory}),
    },
    {
      title: 'New branch',
      onPress: () =>
        navigation.push('NewBranch', {repoFullName, sourceRef: branch}),
    },
  ];
}
