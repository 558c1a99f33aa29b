import {observer} from 'mobx-react-lite';
import IconButton from '../../components/controls/icon_button';
import {useStore} from '../../hooks/use_store';

function WrapButton() {
  const {settings} = useStore();
  const {wrapsCode} = settings;
  return (
    <IconButton
      icon={wrapsCode ? 'arrow-both' : 'wrap'}
      label={wrapsCode ? 'Unwrap lines' : 'Wrap lines'}
      size={18}
      onPress={() => settings.update({wrapsCode: !wrapsCode})}
    />
  );
}

export default observer(WrapButton);
