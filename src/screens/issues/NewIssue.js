import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Fragment, useEffect} from 'react';
import {createIssueTemplatesRequest} from '../../api/github/issue_templates';
import {createRepositoryRequest} from '../../api/github/repositories';
import GroupHeader from '../../components/cells/group_header';
import ListRow from '../../components/cells/list_row';
import Divider from '../../components/divider';
import Icon from '../../components/icon';
import EmptyState from '../../components/states/empty_state';
import {requireSignIn} from '../../components/states/require_sign_in';
import ResourceFallback from '../../components/states/resource_fallback';
import ResourceView from '../../components/states/resource_view';
import {RowsSkeleton} from '../../components/states/skeleton';
import {useOpenUrl} from '../../hooks/use_open_url';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {BLANK_TEMPLATE} from '../../utils/issue_templates';
import {getIssueDraftKey, useCreationRestriction} from './issue_creation';

const SKELETON = <RowsSkeleton rowCount={4} />;

function RowGroup({title, rows}) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <GroupHeader title={title} />
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow {...row} />
        </Fragment>
      ))}
    </>
  );
}

function getTemplateIcon(template) {
  if (template === BLANK_TEMPLATE) {
    return 'issue-opened';
  }
  return template.fields ? 'checklist' : 'note';
}

const TemplateChooser = observer(function TemplateChooser({
  repository,
  repoFullName,
  choices,
}) {
  const navigation = useNavigation();
  const {drafts} = useStore();
  const openUrl = useOpenUrl();
  const {templates, contactLinks, brokenFiles} = choices;
  const allowsBlank = choices.allowsBlankIssues || repository.permissions?.push;
  const isBlankOnly =
    allowsBlank && [...templates, ...contactLinks, ...brokenFiles].length === 0;

  useEffect(() => {
    if (isBlankOnly) {
      navigation.replace('IssueForm', {repoFullName, template: BLANK_TEMPLATE});
    }
  }, [navigation, repoFullName, isBlankOnly]);

  const templateRows = [...templates, allowsBlank && BLANK_TEMPLATE]
    .filter(Boolean)
    .map(template => ({
      icon: getTemplateIcon(template),
      iconColor: 'accentText',
      title: template.name,
      subtitle: template.description,
      value:
        drafts.getDraft(getIssueDraftKey(repoFullName, template)) && 'Draft',
      onPress: () => navigation.push('IssueForm', {repoFullName, template}),
    }));
  const linkRows = contactLinks.map(({name, description, url}) => ({
    role: 'link',
    icon: 'comment-discussion',
    title: name,
    subtitle: description,
    trailing: <Icon name="link-external" />,
    onPress: () => openUrl(url),
  }));
  const brokenRows = brokenFiles.map(({fileName, reason}) => ({
    icon: 'alert',
    title: fileName,
    titleColor: 'muted',
    subtitle: reason,
  }));
  if (isBlankOnly) {
    return SKELETON;
  }
  return (
    <>
      {templateRows.length === 0 && (
        <EmptyState
          isCompact
          title="No template to start from"
          message="This repository does not take blank issues."
        />
      )}
      <RowGroup
        title={`Open an issue in ${repoFullName}`}
        rows={templateRows}
      />
      <RowGroup title="Other ways to get in touch" rows={linkRows} />
      <RowGroup title="Could not be read" rows={brokenRows} />
    </>
  );
});

const CreationGate = observer(function CreationGate({repository, children}) {
  const restriction = useCreationRestriction(repository);
  return restriction ? <EmptyState {...restriction} /> : children;
});

function NewIssue({route}) {
  const {repoFullName} = route.params;
  const repositoryResource = useResource(createRepositoryRequest(repoFullName));
  const templatesResource = useResource(
    createIssueTemplatesRequest(repoFullName),
  );
  const repository = repositoryResource.data;
  if (!repository) {
    return (
      <ResourceFallback resource={repositoryResource} skeleton={SKELETON} />
    );
  }
  return (
    <CreationGate repository={repository}>
      <ResourceView resource={templatesResource} skeleton={SKELETON}>
        {choices => (
          <TemplateChooser
            repository={repository}
            repoFullName={repoFullName}
            choices={choices}
          />
        )}
      </ResourceView>
    </CreationGate>
  );
}

export default requireSignIn(observer(NewIssue), {
  icon: 'issue-opened',
  title: 'Sign in to open an issue',
});
