import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import Button from '../controls/button';
import IconButton from '../controls/icon_button';
import IconLabel from '../icon_label';
import {useCommentComposer} from './use_comment_composer';

const NEW_COMMENT = {
  icon: 'comment',
  label: 'Add a comment',
  shortLabel: 'Comment',
};
const DRAFT = {icon: 'pencil', label: 'Continue draft'};

function getRestriction({repository, issue, permissions}) {
  if (repository?.archived) {
    return {icon: 'archive', text: 'This repository is archived'};
  }
  if (repository && issue.locked && !permissions.canComment) {
    return {icon: 'lock', text: 'Locked to collaborators'};
  }
  return null;
}

/** Opens the comment composer, or says why the user cannot comment. The variant `icon` has no text. */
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
  const {
    icon,
    label,
    shortLabel = label,
  } = composer.hasDraft() ? DRAFT : NEW_COMMENT;
  const props = {icon, onPress: composer.openNewComment, style};
  return variant === 'icon' ? (
    <IconButton {...props} label={label} size={16} />
  ) : (
    <Button
      {...props}
      variant={variant}
      label={shortLabel}
      accessibilityLabel={label}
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
