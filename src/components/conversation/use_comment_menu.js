import {useNavigation} from '@react-navigation/native';
import {useCopyText} from '../../hooks/use_copy_text';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';

/**
 * Returns `getActions(comment, {canEdit, canDelete})`, the ActionMenu entries of a REST
 * comment. The calling component must be an `observer`.
 *
 * @param {{onEdit: (comment: object) => void, onDelete: (comment: object) => Promise<*>}} options
 */
export function useCommentMenu({repoFullName, onEdit, onDelete}) {
  const navigation = useNavigation();
  const {messages} = useStore();
  const copyText = useCopyText();
  const deletion = useWrite(async comment => {
    const isConfirmed = await messages.confirm({
      title: 'Delete this comment?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete(comment);
    }
  });

  return function getActions(comment, {canEdit, canDelete}) {
    const {body: source, html_url: url} = comment;
    return [
      source && {
        title: 'Select text',
        onPress: () =>
          navigation.push('SelectText', {
            source,
            context: {repoFullName, url},
            isComment: true,
          }),
      },
      source && {title: 'Copy Markdown', onPress: () => copyText(source)},
      {title: 'Copy link', onPress: () => copyText(url)},
      canEdit && {title: 'Edit', onPress: () => onEdit(comment)},
      canDelete && {
        title: 'Delete',
        isDestructive: true,
        isDisabled: deletion.isDisabled,
        onPress: () => deletion.run(comment),
      },
    ];
  };
}
