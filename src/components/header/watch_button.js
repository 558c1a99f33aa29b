import {observer} from 'mobx-react-lite';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import IconButton from '../controls/icon_button';

/** Toggles the on-device watchlist. `currentRank` and `totalScore`, where known, are the baseline. */
function WatchButton({repoFullName, repoId, currentRank, totalScore}) {
  const {watchlist, messages} = useStore();
  const repository = {repoFullName, repoId, currentRank, totalScore};
  const isWatching = watchlist.isWatching(repository);
  const toggle = useWrite(
    async () => {
      if (isWatching) {
        await watchlist.unwatch(repository);
        messages.showToast({text: 'Removed from your watchlist'});
      } else {
        await watchlist.watch(repository);
        messages.showToast({text: 'Added to your watchlist in Discover'});
      }
    },
    {isLocal: true},
  );
  return (
    <IconButton
      icon={isWatching ? 'eye-closed' : 'eye'}
      label={isWatching ? 'Unwatch' : 'Watch'}
      color={isWatching ? 'accentText' : 'text'}
      onPress={toggle.run}
    />
  );
}

export default observer(WatchButton);
