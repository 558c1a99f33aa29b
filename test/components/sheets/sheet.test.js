import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import ActionSheet from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';
import Button from '../../../src/components/controls/button';
import Sheet from '../../../src/components/sheets/sheet';
import {renderApp, renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

function CounterSheet({onClose}) {
  const [count, setCount] = useState(0);
  return (
    <Sheet isOpen title="Counter" onClose={() => onClose(count)}>
      <Button label="Increment" onPress={() => setCount(count + 1)} />
    </Sheet>
  );
}

test('a swipe, which uses the props of the first render, calls the current `onClose`', async () => {
  const onClose = jest.fn();
  await renderComponent(servers, <CounterSheet onClose={onClose} />);
  const firstProps = screen.UNSAFE_getByType(ActionSheet).props;
  fireEvent.press(await screen.findByText('Increment'));

  act(() => firstProps.onClose());

  expect(onClose).toHaveBeenCalledWith(1);
});

test('a sheet closes when a link opens another screen', async () => {
  const {navigate} = await renderApp(servers, {route: 'Settings'});
  fireEvent.press(screen.getByText('Cache limit'));
  await screen.findByText('50 MB');

  await navigate('Brief');

  await waitFor(() =>
    expect(
      screen.queryByText('50 MB', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen(),
  );
});

test('a sheet that has never opened mounts no ActionSheet', async () => {
  await renderComponent(servers, <Sheet isOpen={false} title="Closed" />);

  expect(screen.UNSAFE_queryByType(ActionSheet)).toBeNull();
});

test('the content scrolls simultaneously with the sheet’s pan gesture', async () => {
  await renderComponent(servers, <CounterSheet onClose={jest.fn()} />);
  await screen.findByText('Increment');

  const {simultaneousHandlers} =
    screen.UNSAFE_getByType(LegacyScrollView).props;

  expect(simultaneousHandlers).toMatchObject([
    {current: {handlerName: 'PanGestureHandler'}},
  ]);
});
