import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {createRefListRequest} from '../../api/github/branches';
import {useRepository} from '../../hooks/use_repository';
import {useResource} from '../../hooks/use_resource';
import {GUTTER} from '../../theme/tokens';
import Button from '../controls/button';
import SegmentedControl from '../controls/segmented_control';
import PickerSheet from './picker_sheet';

// Each page costs a request, so further ones wait for a tap.
const AUTOMATIC_PAGE_COUNT = 3;
const KINDS = {
  branches: {label: 'Branches', icon: 'git-branch'},
  tags: {label: 'Tags', icon: 'tag'},
};
const KIND_OPTIONS = Object.entries(KINDS).map(([value, {label}]) => ({
  value,
  label,
}));

function listOptions(refs, {kind, defaultBranch}) {
  const names = refs.map(ref => ref.name);
  const hasDefault = kind === 'branches' && defaultBranch && names.length > 0;
  const sortedNames = hasDefault
    ? [defaultBranch, ...names.filter(name => name !== defaultBranch)]
    : names;
  return sortedNames.map((name, index) => ({
    value: name,
    label: name,
    icon: KINDS[kind].icon,
    subtitle: hasDefault && index === 0 ? 'Default branch' : undefined,
  }));
}

/** Chooses a branch or tag: calls `onSelect(name)`, then `onClose`. It loads nothing while closed. */
function RefPickerSheet({
  isOpen,
  onClose,
  repoFullName,
  selectedRef,
  onSelect,
  branchesOnly,
  title = branchesOnly ? 'Branch' : 'Branch or tag',
}) {
  const [kind, setKind] = useState('branches');
  const repository = useRepository(isOpen ? repoFullName : null);
  const refs = useResource(
    isOpen ? createRefListRequest(repoFullName, kind) : null,
  );
  const canLoadMore = refs.hasMore && !refs.isFetching;
  const loadsMore =
    canLoadMore && !refs.error && refs.pages.length < AUTOMATIC_PAGE_COUNT;

  useEffect(() => {
    if (loadsMore) {
      refs.loadMore();
    }
  }, [refs, loadsMore]);

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      resource={refs}
      options={listOptions(refs.items, {
        kind,
        defaultBranch: repository.data?.default_branch,
      })}
      selectedValues={[selectedRef]}
      onSelect={name => {
        onSelect(name);
        onClose();
      }}
      searchPlaceholder={`Search ${kind}`}
      emptyText={`No ${kind} yet`}
      header={
        !branchesOnly && (
          <SegmentedControl
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
            style={styles.kinds}
          />
        )
      }
      footer={
        refs.hasMore && (
          <Button
            label={`Load more ${kind}`}
            isPending={refs.isFetching}
            onPress={refs.loadMore}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  kinds: {marginBottom: 4, marginHorizontal: GUTTER},
});

export default observer(RefPickerSheet);
