import {useEffect, useRef, useState} from 'react';
import {useStore} from './use_store';

/**
 * Runs a write from a control: one run at a time, with progress and its error.
 * The calling component must be an `observer`.
 *
 * @param {(...parameters: *) => Promise<*>} perform Does the write and what follows its success.
 * @param {object} [options]
 * @param {boolean} [options.showsErrorInline] The caller draws `error`. It is a toast
 *   if this is false, or the caller has unmounted, by the time of the failure.
 * @param {boolean} [options.isLocal] The write needs no network.
 */
export function useWrite(perform, {showsErrorInline, isLocal} = {}) {
  const {connection, messages} = useStore();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // State updates are asynchronous, so a second tap could still see `isPending` as false.
  const isRunning = useRef(false);
  const canDrawError = useRef(false);

  useEffect(() => {
    canDrawError.current = showsErrorInline;
    return () => {
      canDrawError.current = false;
    };
  }, [showsErrorInline]);

  /** Resolves with true on success. It never rejects. */
  async function run(...parameters) {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await perform(...parameters);
      return true;
    } catch (writeError) {
      if (!canDrawError.current) {
        messages.showError(writeError);
      } else if (writeError.kind !== 'cancelled') {
        setError(writeError);
      }
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {
    run,
    isPending,
    error,
    clearError: () => setError(null),
    isDisabled: !isLocal && !connection.isOnline,
  };
}
