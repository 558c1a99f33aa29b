import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {createPullRequest} from '../../api/github/pulls';
import SwitchRow from '../../components/cells/switch_row';
import {ActionBar} from '../../components/controls/form';
import SegmentedControl from '../../components/controls/segmented_control';
import SubmitButton from '../../components/controls/submit_button';
import MarkdownField from '../../components/conversation/markdown_field';
import TitleField from '../../components/conversation/title_field';
import DiffList from '../../components/diff/diff_list';
import Banner from '../../components/states/banner';
import EmptyState from '../../components/states/empty_state';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useFocusedFieldScroll} from '../../hooks/use_focused_field_scroll';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {getBodyError, getTitleError} from '../../utils/issue_text';
import {formatNumber} from '../../utils/numbers';
import {getProposedText} from '../../utils/pulls/proposals';
import CommitList from './commit_list';

const MAX_FILE_COUNT = 300;
const NO_FILES = [];

/** The text of a new pull request, beside the commits and the diff of the loaded `comparison`. */
function ProposalForm({
  repoFullName,
  range,
  headBranch,
  comparison,
  template,
  draft,
  header,
}) {
  const navigation = useNavigation();
  const {api, session} = useStore();
  const [tab, setTab] = useState('details');
  const scrollRef = useRef(null);
  const {scrollProps, contentProps} = useFocusedFieldScroll(scrollRef);
  const {
    commits,
    files = NO_FILES,
    total_commits: commitCount,
  } = comparison.data;
  const proposedText = getProposedText({
    commits,
    branch: headBranch,
    template: template.data ?? '',
  });
  const {
    title = proposedText.title,
    body = proposedText.body,
    isDraft = false,
  } = draft.value;
  const titleError = getTitleError(title);
  const bodyError = getBodyError(body);
  const updateDraft = changes => draft.setValue({...draft.value, ...changes});
  const write = useDraftSubmission(draft, {
    onSubmit: () =>
      createPullRequest(api, {
        ...range,
        repoFullName,
        login: session.account.login,
        title: title.trim(),
        body,
        isDraft,
      }),
    onDone: number => navigation.replace('PullRequest', {repoFullName, number}),
  });

  const tabs = [
    {value: 'details', label: 'Details'},
    {value: 'commits', label: `Commits ${formatNumber(commitCount)}`},
    {value: 'files', label: `Files ${files.length}`},
  ];
  const tabbedHeader = (
    <>
      {header}
      <SegmentedControl
        options={tabs}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
    </>
  );

  return (
    <>
      {tab === 'details' && (
        <ScrollView
          {...scrollProps}
          ref={scrollRef}
          keyboardShouldPersistTaps="handled">
          <View {...contentProps}>
            {tabbedHeader}
            {!template.hasData && draft.value.body === undefined && (
              <Banner
                icon="alert"
                text="The template could not be loaded"
                action={{label: 'Retry', onPress: template.refresh}}
              />
            )}
            <View style={styles.fields}>
              <TitleField
                label="Title"
                value={title}
                error={titleError}
                onChangeText={text => updateDraft({title: text})}
              />
              <MarkdownField
                size="tall"
                label="Description"
                context={{repoFullName}}
                value={body}
                error={bodyError}
                onChangeText={text => updateDraft({body: text})}
              />
            </View>
            <SwitchRow
              title="Create as draft"
              subtitle="It cannot be merged until you mark it ready"
              value={isDraft}
              onChange={value => updateDraft({isDraft: value})}
            />
          </View>
        </ScrollView>
      )}
      {tab === 'commits' && (
        <CommitList
          repoFullName={repoFullName}
          totalCount={commitCount}
          resource={comparison}
          header={tabbedHeader}
        />
      )}
      {tab === 'files' && (
        <DiffList
          files={files}
          header={tabbedHeader}
          empty={<EmptyState isCompact title="These commits change no files" />}
          footer={
            files.length >= MAX_FILE_COUNT ? (
              <Banner
                text={`GitHub compares the first ${MAX_FILE_COUNT} files only`}
              />
            ) : null
          }
        />
      )}
      <ActionBar>
        <SubmitButton
          write={write}
          label={isDraft ? 'Create draft pull request' : 'Create pull request'}
          isDisabled={Boolean(titleError || bodyError)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: GUTTER, marginVertical: 8},
  fields: {gap: 8, paddingBottom: 8, paddingHorizontal: GUTTER, paddingTop: 4},
});

export default observer(ProposalForm);
