import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import Button from '../controls/button';
import IconLabel from '../icon_label';
import {useCommentComposer} from './use_comment_composer';

function getRestriction({repository, issue, permissions}) {
  if (repository?.archived) {
    return {icon: 'archive', text: 'This repository is archived'};
  }
  if (repository && issue.locked && !permissions.canComment) {
    return {icon: 'lock', text: 'Locked to collaborators'};
  }
  return null;
}

/** Opens the comment composer, or says why the user cannot comment. */
function CommentButton({conversation, variant = 'primary', style}) {
  const navigation = useNavigation();
  const composer = useCommentComposer(conversation);
  const restriction = getRestriction(conversation);
  if (restriction) {
    return (
      <View style={[styles.restriction, style]}>
        <IconLabel icon={restriction.icon}>{restriction.text}</IconLabel>
      </View>
    );
  }
  if (!conversation.login) {
    return (
      <Button
        label="Sign in to comment"
        onPress={() => navigation.navigate('SignIn')}
        style={style}
      />
    );
  }
  const hasDraft = composer.getDraft() !== '';
  return (
    <Button
      variant={variant}
      icon={hasDraft ? 'pencil' : 'comment'}
      label={hasDraft ? 'Continue draft' : 'Add a comment'}
      onPress={composer.openNewComment}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  restriction: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
  },
});

export default observer(CommentButton);
