import {useState} from 'react';
import {Pressable, Text, View} from 'react-native';
import {createFakeNotifier} from '../../dev/stand_ins/notifier';
import {createFakeBilling} from '../fakes/billing';
import {createFakeCacheFiles} from '../fakes/cache_files';
import {createEventSource} from '../fakes/event_source';
import {createFakeNetwork} from '../fakes/network';
import {createFakeStorage} from '../fakes/storage';
import {createFakeTokenStorage} from '../fakes/token_storage';

function Menu({label, actions, opensOnLongPress, children}) {
  const [isOpen, setIsOpen] = useState(false);
  const trigger = opensOnLongPress
    ? {accessible: false, onLongPress: () => setIsOpen(true)}
    : {role: 'button', 'aria-label': label, onPress: () => setIsOpen(true)};
  return (
    <>
      <Pressable {...trigger}>{children}</Pressable>
      {isOpen &&
        actions.map(({title, isDisabled, onPress}) => (
          <Pressable
            key={title}
            role="menuitem"
            disabled={isDisabled}
            onPress={() => {
              setIsOpen(false);
              onPress();
            }}>
            <Text>{title}</Text>
          </Pressable>
        ))}
    </>
  );
}

function LabelledView({label, ...props}) {
  return <View aria-label={label} {...props} />;
}

/** Pass the same services to a second store or app to simulate a restart. */
export function createTestServices({isPro, isOnline} = {}) {
  return {
    appearance: {setTheme: jest.fn()},
    billing: createFakeBilling({isPro}),
    browser: {openUrl: jest.fn(async () => {}), openAuthSession: jest.fn()},
    cacheFiles: createFakeCacheFiles(createFakeStorage()),
    clipboard: {setText: jest.fn()},
    filePicker: {pickFile: jest.fn()},
    links: createEventSource(),
    network: createFakeNetwork({isOnline}),
    notifier: createFakeNotifier(),
    random: {getBytes: count => crypto.getRandomValues(new Uint8Array(count))},
    share: {
      shareUrl: jest.fn(async () => true),
      shareImage: jest.fn(async () => true),
      shareTextFile: jest.fn(async () => true),
    },
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(createFakeStorage()),
    viewCapture: {captureView: jest.fn(async () => 'iVBORw0KGgo=')},
    Menu,
    TimePicker: LabelledView,
    WebView: LabelledView,
  };
}
