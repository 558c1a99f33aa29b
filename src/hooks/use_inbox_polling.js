import {useEffect, useLayoutEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from './use_store';

/** Keeps the unread notifications current while the app is open. The calling component must be an `observer`. */
export function useInboxPolling() {
  const {inbox, session, connection} = useStore();
  const {account} = session;
  const {resumeCount} = connection;

  useLayoutEffect(() => {
    inbox.reset();
    return () => inbox.unread.cancel();
  }, [inbox, account]);

  useEffect(() => {
    let timer;
    let isStopped = !inbox.isAvailable;
    async function pollRepeatedly() {
      if (AppState.currentState !== 'background') {
        await inbox.poll();
      }
      if (!isStopped) {
        timer = setTimeout(pollRepeatedly, inbox.pollIntervalMs);
      }
    }
    pollRepeatedly();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [inbox, account, resumeCount]);
}
