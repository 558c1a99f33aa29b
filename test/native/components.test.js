import {nativeModules} from './support/native_modules';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {Linking, Platform, Pressable, Text} from 'react-native';
import Menu from '../../src/native/menu';
import TimePicker from '../../src/native/time_picker';
import WebView from '../../src/native/web_view';

function getHostView(propName) {
  return screen.UNSAFE_root.find(
    node => typeof node.type === 'string' && propName in node.props,
  );
}

describe('Menu', () => {
  function renderMenu(props) {
    const actions = [
      {title: 'Edit', onPress: jest.fn(), isDisabled: true},
      {title: 'Unstar', onPress: jest.fn(), isDestructive: true},
    ];
    const onPressRow = jest.fn();
    render(
      <Menu label="Actions" actions={actions} {...props}>
        <Pressable onPress={onPressRow}>
          <Text>Row</Text>
        </Pressable>
      </Menu>,
    );
    return {actions, onPressRow};
  }

  test('passes titles and attributes to the native menu', () => {
    renderMenu();

    expect(getHostView('actions').props.actions).toMatchObject([
      {title: 'Edit', attributes: {disabled: true, destructive: false}},
      {title: 'Unstar', attributes: {disabled: false, destructive: true}},
    ]);
  });

  test('runs the chosen action only', () => {
    const {actions} = renderMenu();
    const view = getHostView('actions');

    fireEvent(view, 'pressAction', {
      nativeEvent: {event: view.props.actions[1].id},
    });

    expect(actions.map(({onPress}) => onPress.mock.calls.length)).toEqual([
      0, 1,
    ]);
  });

  test('its trigger is a labelled button', () => {
    renderMenu();

    expect(screen.getByRole('button', {name: 'Actions'})).toBeOnTheScreen();
  });

  test('a row with a long-press menu still takes a tap', async () => {
    const {onPressRow} = renderMenu({opensOnLongPress: true});

    await userEvent.press(screen.getByText('Row'));

    expect(onPressRow).toHaveBeenCalledTimes(1);
  });

  test('a long press is not also a tap', async () => {
    const {onPressRow} = renderMenu({opensOnLongPress: true});

    await userEvent.longPress(screen.getByText('Row'), {duration: 1000});

    expect(onPressRow).not.toHaveBeenCalled();
  });
});

describe('TimePicker', () => {
  const PICKED_TIMESTAMP = Date.UTC(2000, 0, 2, 21, 5);

  const pickTime = Platform.select({
    ios: () =>
      fireEvent(getHostView('date'), 'change', {
        nativeEvent: {timestamp: PICKED_TIMESTAMP},
      }),
    android() {
      nativeModules.RNCTimePicker.open.mockResolvedValue({
        action: 'timeSetAction',
        timestamp: PICKED_TIMESTAMP,
      });
      fireEvent.press(screen.getByRole('button', {name: /^Time: 9:00/}));
    },
  });

  test('reports the picked time as HH:mm', async () => {
    const onChange = jest.fn();
    render(<TimePicker label="Time" value="09:00" onChange={onChange} />);

    await act(async () => pickTime());

    expect(onChange.mock.calls).toEqual([['21:05']]);
  });
});

describe('WebView', () => {
  function renderWebView() {
    const onOpenUrl = jest.fn();
    render(<WebView label="Text" html="<p>Text</p>" onOpenUrl={onOpenUrl} />);
    const view = getHostView('onShouldStartLoadWithRequest');
    const requestUrl = url =>
      fireEvent(view, 'shouldStartLoadWithRequest', {
        nativeEvent: {url, lockIdentifier: 1},
      });
    return {onOpenUrl, requestUrl, view};
  }

  test('disables scripts', () => {
    expect(renderWebView().view.props.javaScriptEnabled).toBe(false);
  });

  test.each([
    ['about:blank', true],
    ['https://github.com/acme/pagefold', false],
  ])('answers a request for %s with %s', (url, shouldStart) => {
    renderWebView().requestUrl(url);

    expect(
      nativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier,
    ).toHaveBeenCalledWith(shouldStart, 1);
  });

  test('a link of any scheme goes to onOpenUrl, not to the system', () => {
    const {onOpenUrl, requestUrl} = renderWebView();

    requestUrl('tel:5550100');

    expect(onOpenUrl).toHaveBeenCalledWith('tel:5550100');
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });
});
