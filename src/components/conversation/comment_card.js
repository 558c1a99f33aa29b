import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import {formatAge} from '../../utils/dates';
import {getLogin} from '../../utils/issue_text';
import Avatar from '../avatar';
import ActionMenu from '../controls/action_menu';
import Touchable from '../controls/touchable';
import Markdown from '../markdown/markdown';
import Text from '../text';

/**
 * A REST comment, issue or review: its author, age, menu and body. It has no frame
 * or side padding of its own.
 *
 * @param {object} props
 * @param {string} [props.badge] The author's role.
 * @param {Array} [props.actions] The entries of its ActionMenu.
 * @param {*} [props.body] Replaces the Markdown of `comment.body`.
 * @param {*} [props.children] Drawn below the body.
 */
export default function CommentCard({
  comment,
  context,
  badge,
  actions,
  menuLabel = `Actions for the comment by ${getLogin(comment.user)}`,
  body,
  children,
}) {
  const navigation = useNavigation();
  const login = getLogin(comment.user);
  const details = [badge, formatAge(comment.created_at)].filter(Boolean);
  return (
    <View>
      <View style={styles.header}>
        <Touchable
          dimsOnPress
          role="link"
          aria-label={`${login}, ${details.join(', ')}`}
          onPress={() => navigation.push('User', {login})}
          style={styles.author}>
          <Avatar login={login} url={comment.user?.avatar_url} size={24} />
          <View style={styles.byline}>
            <Text weight="semibold" numberOfLines={1}>
              {login}
            </Text>
            <Text variant="meta" color="muted" numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          </View>
        </Touchable>
        {actions && (
          <View style={styles.menu}>
            <ActionMenu label={menuLabel} actions={actions} />
          </View>
        )}
      </View>
      {body ??
        (comment.body?.trim() ? (
          <Markdown source={comment.body} context={context} />
        ) : (
          <Text color="muted">No description provided.</Text>
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', justifyContent: 'space-between'},
  author: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 8,
    minHeight: TARGET_SIZE,
  },
  byline: {
    alignItems: 'baseline',
    columnGap: 8,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  menu: {marginRight: -12},
});
