import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {createReleaseRequest} from '../../api/github/releases';
import ActionMenu from '../../components/controls/action_menu';
import ScreenHeader from '../../components/header/screen_header';
import MarkdownDocument from '../../components/markdown/markdown_document';
import ResourceView from '../../components/states/resource_view';
import Text from '../../components/text';
import {useLinkActions} from '../../hooks/use_link_actions';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useResource} from '../../hooks/use_resource';
import {GUTTER} from '../../theme/tokens';
import ReleaseAssets from './release_assets';
import ReleaseHeading from './release_heading';
import RepositoryLink from './repository_link';

function ReleaseDetails({repoFullName, release, refreshControl}) {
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
      <MarkdownDocument
        isComment
        source={source}
        context={context}
        refreshControl={refreshControl}
        header={
          <View style={styles.heading}>
            <RepositoryLink repoFullName={repoFullName} />
            <ReleaseHeading release={release} titleVariant="title" />
            {!source && (
              <Text color="muted" style={styles.section}>
                This release has no notes.
              </Text>
            )}
          </View>
        }
        footer={
          <View style={styles.section}>
            <ReleaseAssets repoFullName={repoFullName} release={release} />
          </View>
        }
      />
    </>
  );
}

function Release({route: {params}}) {
  const {repoFullName} = params;
  const resource = useResource(createReleaseRequest(repoFullName, params));
  const refreshControl = useRefreshControl(resource);
  return (
    <ResourceView resource={resource} layout="fill">
      {release => (
        <ReleaseDetails
          repoFullName={repoFullName}
          release={release}
          refreshControl={refreshControl}
        />
      )}
    </ResourceView>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: GUTTER, paddingTop: 4},
  section: {paddingTop: 20},
});

export default observer(Release);
