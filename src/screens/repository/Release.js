import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {createReleaseRequest} from '../../api/github/releases';
import ActionMenu from '../../components/controls/action_menu';
import ScreenHeader from '../../components/header/screen_header';
import Markdown from '../../components/markdown/markdown';
import ResourceView from '../../components/states/resource_view';
import Text from '../../components/text';
import {useLinkActions} from '../../hooks/use_link_actions';
import {useResource} from '../../hooks/use_resource';
import {GUTTER} from '../../theme/tokens';
import ReleaseAssets from './release_assets';
import ReleaseHeading from './release_heading';
import RepositoryLink from './repository_link';

function ReleaseDetails({repoFullName, release}) {
  const navigation = useNavigation();
  const linkActions = useLinkActions(release.html_url);
  const ref = release.draft ? undefined : release.tag_name;
  const context = {repoFullName, ref, url: release.html_url};
  const source = release.body?.trim();
  return (
    <>
      <ScreenHeader title={ref}>
        <ActionMenu
          label="Release actions"
          color="text"
          actions={[
            ref && {
              title: 'Browse files',
              onPress: () =>
                navigation.push('Repository', {repoFullName, ref, tab: 'code'}),
            },
            source && {
              title: 'Select text',
              onPress: () =>
                navigation.push('SelectText', {
                  source,
                  context,
                  isComment: true,
                }),
            },
            ...linkActions,
          ]}
        />
      </ScreenHeader>
      <View style={styles.details}>
        <RepositoryLink repoFullName={repoFullName} />
        <ReleaseHeading release={release} titleVariant="title" />
        <View style={styles.notes}>
          {source ? (
            <Markdown source={source} context={context} />
          ) : (
            <Text color="muted">This release has no notes.</Text>
          )}
        </View>
      </View>
      <ReleaseAssets repoFullName={repoFullName} release={release} />
    </>
  );
}

function Release({route: {params}}) {
  const {repoFullName} = params;
  const resource = useResource(createReleaseRequest(repoFullName, params));
  return (
    <ResourceView resource={resource}>
      {release => (
        <ReleaseDetails repoFullName={repoFullName} release={release} />
      )}
    </ResourceView>
  );
}

const styles = StyleSheet.create({
  details: {paddingHorizontal: GUTTER, paddingTop: 4},
  notes: {paddingVertical: 20},
});

export default observer(Release);
