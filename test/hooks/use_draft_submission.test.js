import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {useDraft} from '../../src/hooks/use_draft';
import {useDraftSubmission} from '../../src/hooks/use_draft_submission';
import {StoreContext} from '../../src/hooks/use_store';
import {createTestStore} from '../support/create_test_store';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();
const LEFT_SCREEN = {isFocused: () => false, addListener: () => () => {}};

/** Submits the draft "comment" from a form that the user then leaves. */
async function submitAndLeave(store, onSubmit) {
  store.drafts.setDraft('comment', 'First');
  const {result} = renderHook(
    () => useDraftSubmission(useDraft('comment', ''), {onSubmit}),
    {
      wrapper: ({children}) => (
        <StoreContext value={store}>
          <NavigationContext value={LEFT_SCREEN}>{children}</NavigationContext>
        </StoreContext>
      ),
    },
  );
  await act(() => result.current.run());
}

test('the draft is cleared when its write succeeds after the user has left', async () => {
  const store = await createTestStore(servers);

  await submitAndLeave(store, async () => {});

  expect(store.drafts.getDraft('comment')).toBeUndefined();
});

test('text typed in the reopened form survives the first write', async () => {
  const store = await createTestStore(servers);

  await submitAndLeave(store, async () =>
    store.drafts.setDraft('comment', 'Second'),
  );

  expect(store.drafts.getDraft('comment')).toBe('Second');
});
