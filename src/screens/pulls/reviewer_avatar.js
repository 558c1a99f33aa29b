import Avatar from '../../components/avatar';
import Icon from '../../components/icon';

const SIZE = 24;

export default function ReviewerAvatar({reviewer}) {
  return reviewer.isTeam ? (
    <Icon name="people" size={SIZE} />
  ) : (
    <Avatar login={reviewer.name} url={reviewer.avatarUrl} size={SIZE} />
  );
}
