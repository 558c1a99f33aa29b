import {observer} from 'mobx-react-lite';
import {useEffect, useLayoutEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from '../../hooks/use_store';

/** Keeps the unread notifications current while the app is open. Draws nothing. */
function InboxPoller() {
  const {inbox, session, connection, isReady} = useStore();
  const {account} = session;
  const {resumeCount} = connection;

  useLayoutEffect(() => {
    inbox.reset();
    return () => inbox.unread.cancel();
  }, [inbox, account]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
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
  }, [inbox, account, resumeCount, isReady]);

  return null;
}

export default observer(InboxPoller);
