import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {
  createReadmeHtmlRequest,
  createRootRequest,
} from '../../api/github/contents';
import Button from '../../components/controls/button';
import IconButton from '../../components/controls/icon_button';
import Divider from '../../components/divider';
import MarkdownDocument from '../../components/markdown/markdown_document';
import EmptyState from '../../components/states/empty_state';
import ResourceBanner from '../../components/states/resource_banner';
import ResourceFallback from '../../components/states/resource_fallback';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useResource} from '../../hooks/use_resource';
import {isMarkdownPath} from '../../utils/file_paths';
import {useEmptyRepositoryState} from '../files/use_empty_repository_state';
import RefBar from './ref_bar';
import RepositoryHeader from './repository_header';

/** GitHub answers alike for no README, no commits and an unknown ref. The root directory tells them apart. */
const MissingReadme = observer(function MissingReadme({location}) {
  const navigation = useNavigation();
  const root = useResource(createRootRequest(location));
  const emptyRepository = useEmptyRepositoryState(location);
  if (!root.hasData) {
    return <ResourceFallback resource={root} skeleton={<LinesSkeleton />} />;
  }
  if (root.data === null) {
    return <EmptyState {...emptyRepository} />;
  }
  return (
    <EmptyState
      icon="book"
      title="No README"
      message="Its files may say what it is for."
      action={{
        label: 'Browse code',
        onPress: () => navigation.setParams({tab: 'code'}),
      }}
    />
  );
});

/** The repository's header above its README. Formats other than Markdown use GitHub's HTML. */
function ReadmeTab({location, repository, readme, languages, anchor}) {
  const navigation = useNavigation();
  const file = readme.data;
  const isMarkdown = file?.kind === 'text' && isMarkdownPath(file.path);
  const html = useResource(
    file && !isMarkdown ? createReadmeHtmlRequest(location) : null,
  );
  const content = isMarkdown
    ? {source: file.text}
    : html.hasData && {html: html.data};
  // The language bar moves the README down, so a scroll to `anchor` waits for it.
  const isHeaderComplete = languages.hasData || languages.error;
  const context = {...location, path: file?.path};
  const refreshControl = useRefreshControl(repository, readme, html);

  function renderFallback() {
    return file === null ? (
      <MissingReadme location={location} />
    ) : (
      <ResourceFallback
        resource={file ? html : readme}
        skeleton={<LinesSkeleton />}
      />
    );
  }

  const header = (
    <>
      <RepositoryHeader
        repository={repository.data}
        bytesByLanguage={languages.data}
      />
      <Divider isFullWidth />
      <RefBar location={location}>
        {content && (
          <View style={styles.actions}>
            <Button
              variant="link"
              label="Select text"
              onPress={() =>
                navigation.push('SelectText', {...content, context})
              }
            />
            <IconButton
              icon="file"
              label={`Open ${file.path}`}
              size={18}
              onPress={() => navigation.push('Path', context)}
            />
          </View>
        )}
      </RefBar>
    </>
  );
  // One list draws every state, so that the header and its open sheet outlive a load.
  return (
    <>
      <ResourceBanner resource={repository} relatedResources={[readme, html]} />
      <MarkdownDocument
        {...(content || {source: ''})}
        context={context}
        anchor={content && isHeaderComplete ? anchor : undefined}
        header={header}
        footer={content ? null : renderFallback()}
        refreshControl={refreshControl}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {alignItems: 'center', flexDirection: 'row'},
});

export default observer(ReadmeTab);
