import {createEventSource} from './event_source';

export function createFakeNetwork({isOnline = true} = {}) {
  const changes = createEventSource();
  const network = {
    isOnline,
    subscribe(listener) {
      listener(network.isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value) {
      network.isOnline = value;
      changes.emit(value);
    },
  };
  return network;
}
