import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import ListRow from '../../components/cells/list_row';
import Divider from '../../components/divider';
import PickerSheet from '../../components/sheets/picker_sheet';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {formatBytes, formatNumber} from '../../utils/numbers';

const LIMITS_MB = [50, 100, 200, 500, 1000];

function formatLimit(limitMb) {
  return `${formatNumber(limitMb)} MB`;
}

function CacheSettings() {
  const {api, settings, messages} = useStore();
  const isFocused = useIsFocused();
  const [sizeText, setSizeText] = useState('…');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {cacheLimitMb} = settings;

  const clearing = useWrite(
    async () => {
      await api.cache.clear().catch(cause => {
        throw new Error('The cache could not be cleared. Try again.', {cause});
      });
      messages.showToast({text: 'Cache cleared'});
    },
    {isLocal: true},
  );

  useEffect(() => {
    if (isFocused) {
      api.cache
        .trim()
        .then(formatBytes, () => 'Unknown')
        .then(setSizeText);
    }
  }, [api, isFocused, cacheLimitMb, clearing.isPending]);

  return (
    <>
      <ListRow icon="database" title="Cache size" value={sizeText} />
      <Divider />
      <ListRow
        icon="meter"
        title="Cache limit"
        value={formatLimit(cacheLimitMb)}
        onPress={() => setIsPickerOpen(true)}
      />
      <Divider />
      <ListRow
        icon="trash"
        title="Clear cache"
        subtitle="Keeps your notes, drafts and sign-in"
        trailing={null}
        disabled={clearing.isPending}
        onPress={clearing.run}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Cache limit"
        options={LIMITS_MB.map(value => ({value, label: formatLimit(value)}))}
        selectedValues={[cacheLimitMb]}
        onSelect={limitMb => {
          settings.update({cacheLimitMb: limitMb});
          setIsPickerOpen(false);
        }}
      />
    </>
  );
}

export default observer(CacheSettings);
