import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createRepositoryRequest} from '../api/github/repositories';
import {createStarStatusRequest} from '../api/github/stars';
import {useResource} from '../hooks/use_resource';
import {useStore} from '../hooks/use_store';
import {useWrite} from '../hooks/use_write';
import {RADIUS} from '../theme/tokens';
import {useTheme} from '../theme/use_theme';
import Button from './controls/button';
import IconButton from './controls/icon_button';
import StarSheet from './sheets/star_sheet';

const StarControls = observer(function StarControls({
  repository,
  variant,
  style,
}) {
  const {stars} = useStore();
  const {colors} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useResource(createStarStatusRequest(repository.repoFullName));
  const note = stars.notes.getRecord(repository.repoId);
  const isStarred = status.hasData
    ? status.data === true
    : note?.isOrphaned === false;
  const showStarred = () => status.updateBodies(() => true);

  const toggleStar = useWrite(async () => {
    if (isStarred) {
      await stars.removeStar(repository);
      status.updateBodies(() => null);
    } else {
      await stars.addStar(repository);
      showStarred();
    }
  });

  const isPrimary = variant === 'primary' && !isStarred;
  const unstarredColor = isPrimary ? colors.accent : colors.fill;
  const backgroundColor = isStarred ? colors.accentTint : unstarredColor;
  const editLabel = note?.reason ? 'Edit reason' : 'Add reason';
  return (
    <View style={[styles.segments, style]}>
      <Button
        // Without the icon, the longer label keeps the button's width.
        icon={isStarred ? undefined : 'star'}
        label={isStarred && !toggleStar.isPending ? 'Starred' : 'Star'}
        accessibilityLabel={isStarred ? 'Unstar' : 'Star'}
        variant={isPrimary ? 'primary' : 'secondary'}
        isPending={toggleStar.isPending}
        isDisabled={toggleStar.isDisabled}
        onPress={toggleStar.run}
        style={[styles.starSegment, {backgroundColor}]}
      />
      <IconButton
        icon="pencil"
        size={16}
        label={isStarred ? editLabel : 'Star with reason'}
        color={isPrimary ? 'onAccent' : 'text'}
        isDisabled={toggleStar.isDisabled && !isStarred}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.reasonSegment, {backgroundColor}]}
      />
      <StarSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        repository={repository}
        addsStar={!isStarred}
        onStarred={showStarred}
      />
    </View>
  );
});

/**
 * Stars or unstars a repository, and opens the star sheet. Without `repoId` it
 * looks the id up first. Signed out, it leads to sign-in.
 *
 * @param {{variant?: 'primary' | 'secondary'}} props
 */
function StarButton({
  repoFullName,
  repoId,
  isPrivate,
  variant = 'primary',
  style,
}) {
  const {session, messages} = useStore();
  const navigation = useNavigation();
  const lookup = useResource(
    session.isSignedIn && !repoId
      ? createRepositoryRequest(repoFullName)
      : null,
  );
  const repository = {
    repoId: repoId ?? lookup.data?.id,
    repoFullName,
    isPrivate,
  };

  if (session.isSignedIn && repository.repoId) {
    return (
      <StarControls repository={repository} variant={variant} style={style} />
    );
  }

  function signInOrRetryLookup() {
    if (session.isSignedIn) {
      messages.showError(lookup.error);
      lookup.refresh();
    } else {
      navigation.navigate('SignIn');
    }
  }

  return (
    <Button
      icon="star"
      label="Star"
      accessibilityLabel={session.isSignedIn ? 'Star' : 'Sign in to star'}
      variant={variant}
      isPending={session.isSignedIn && !lookup.error}
      onPress={signInOrRetryLookup}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  segments: {flexDirection: 'row'},
  starSegment: {
    borderBottomRightRadius: 0,
    borderTopRightRadius: 0,
    flexGrow: 1,
    flexShrink: 1,
    marginRight: 2,
  },
  reasonSegment: {
    borderBottomRightRadius: RADIUS.control,
    borderRadius: 0,
    borderTopRightRadius: RADIUS.control,
    height: 'auto',
  },
});

export default observer(StarButton);
