import ListRow from '../../components/cells/list_row';
import Divider from '../../components/divider';
import Icon from '../../components/icon';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';

function LinkRow({icon, title, url}) {
  const openInBrowser = useOpenInBrowser();
  return (
    <ListRow
      role="link"
      icon={icon}
      title={title}
      trailing={<Icon name="link-external" />}
      onPress={() => openInBrowser(url)}
    />
  );
}

export default function AboutSettings() {
  const {config} = useStore();
  return (
    <>
      <LinkRow
        icon="shield-lock"
        title="Privacy policy"
        url={config.privacyUrl}
      />
      <Divider />
      <LinkRow icon="book" title="Terms of use" url={config.termsUrl} />
    </>
  );
}
