import Avatar from './avatar';
import Icon from './icon';

/** A git author without an account gets an icon: a lookup by name could show a stranger. */
export default function CommitAvatar({login, avatarUrl, size = 16}) {
  return login ? (
    <Avatar login={login} url={avatarUrl} size={size} />
  ) : (
    <Icon name="person" size={size} />
  );
}
