import {act} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard} from 'react-native';
import MessageHost from '../../../src/components/states/message_host';
import {renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

test('VoiceOver announces a toast', async () => {
  const {store} = await renderComponent(servers, <MessageHost />);

  await act(async () => store.messages.showToast({text: 'Saved'}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

test('a confirmation closes the keyboard', async () => {
  const {store} = await renderComponent(servers, <MessageHost />);
  jest.spyOn(Keyboard, 'dismiss');

  await act(async () => {
    store.messages.confirm({title: 'Discard?', confirmLabel: 'Discard'});
  });

  expect(Keyboard.dismiss).toHaveBeenCalled();
});
