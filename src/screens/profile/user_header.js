import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/avatar';
import GroupHeader from '../../components/cells/group_header';
import ListRow from '../../components/cells/list_row';
import Divider from '../../components/divider';
import Icon from '../../components/icon';
import IconLabel from '../../components/icon_label';
import Text from '../../components/text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {GUTTER} from '../../theme/tokens';
import {formatDate} from '../../utils/dates';
import {formatNumber} from '../../utils/numbers';
import FollowButton from './follow_button';
import {RELATIONS} from './relations';

function getRelationCounts(user) {
  const followers = formatNumber(user.followers);
  return user.type === 'Organization'
    ? {members: undefined, followers}
    : {
        followers,
        following: formatNumber(user.following),
        organizations: undefined,
      };
}

function WebsiteRow({address}) {
  const openInBrowser = useOpenInBrowser();
  const bareAddress = address.replace(/^https?:\/\//i, '');
  const url = bareAddress === address ? `https://${address}` : address;
  return (
    <>
      <Divider />
      <ListRow
        icon="link"
        role="link"
        title={bareAddress}
        trailing={<Icon name="link-external" />}
        onPress={() => openInBrowser(url)}
      />
    </>
  );
}

export default function UserHeader({user, isViewer}) {
  const navigation = useNavigation();
  const {login} = user;
  const isOrganization = user.type === 'Organization';
  const subtitle = [user.name && login, isOrganization && 'Organization']
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <View style={styles.top}>
        <View style={styles.identity}>
          <Avatar login={login} url={user.avatar_url} size={64} />
          <View style={styles.names}>
            <Text variant="title" role="heading">
              {user.name || login}
            </Text>
            {subtitle !== '' && <Text color="muted">{subtitle}</Text>}
          </View>
        </View>
        {Boolean(user.bio) && <Text selectable>{user.bio.trim()}</Text>}
        <View style={styles.facts}>
          {Boolean(user.company) && (
            <IconLabel icon="briefcase">{user.company}</IconLabel>
          )}
          {Boolean(user.location) && (
            <IconLabel icon="location">{user.location}</IconLabel>
          )}
          <IconLabel icon="calendar">
            Joined {formatDate(user.created_at, 'MMMM yyyy')}
          </IconLabel>
        </View>
        {!isViewer && user.type !== 'Bot' && <FollowButton login={login} />}
      </View>
      {Object.entries(getRelationCounts(user)).map(([relation, count]) => (
        <Fragment key={relation}>
          <Divider />
          <ListRow
            icon={RELATIONS[relation].icon}
            title={RELATIONS[relation].title}
            value={count}
            onPress={() => navigation.push('RelatedUsers', {login, relation})}
          />
        </Fragment>
      ))}
      {Boolean(user.blog) && <WebsiteRow address={user.blog.trim()} />}
      <GroupHeader title="Repositories" />
    </>
  );
}

const styles = StyleSheet.create({
  top: {gap: 12, padding: GUTTER, paddingBottom: 16},
  identity: {alignItems: 'center', flexDirection: 'row', gap: 14},
  names: {flex: 1},
  facts: {columnGap: 14, flexDirection: 'row', flexWrap: 'wrap', rowGap: 4},
});
