/** Returns `subscribe(listener)`, which returns an unsubscribe function, and `emit(value)`. */
export function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}
