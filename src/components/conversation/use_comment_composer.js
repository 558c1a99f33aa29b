import {useNavigation, useRoute} from '@react-navigation/native';
import {useStore} from '../../hooks/use_store';
import {quoteText} from '../../utils/issue_text';
import {normalizeRepoFullName} from '../../utils/repository_names';

export function getCommentDraftKey({repoFullName, number, commentId = 'new'}) {
  return `comment/${normalizeRepoFullName(repoFullName)}/${number}/${commentId}`;
}

/** Returns the functions that open the Comment screen for `conversation`. */
export function useCommentComposer({repoFullName, number, issue}) {
  const navigation = useNavigation();
  const {key: originKey} = useRoute();
  const {drafts} = useStore();
  const draftKey = getCommentDraftKey({repoFullName, number});
  const getDraft = () => drafts.getDraft(draftKey)?.trim() ?? '';
  const openComposer = params =>
    navigation.push('Comment', {
      repoFullName,
      number,
      title: issue.title,
      originKey,
      ...params,
    });
  return {
    hasDraft: () => getDraft() !== '',
    openNewComment: () => openComposer(),
    openEditor: ({id, body}) => openComposer({commentId: id, body}),
    openQuoteReply: text => {
      const paragraphs = [getDraft(), quoteText(text)].filter(Boolean);
      drafts.setDraft(draftKey, `${paragraphs.join('\n\n')}\n\n`);
      openComposer();
    },
  };
}
