import IconButton from '../../components/controls/icon_button';
import ScreenHeader from '../../components/header/screen_header';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import UserPage from './user_page';

export default function User({route}) {
  const {login} = route.params;
  const {config} = useStore();
  const openInBrowser = useOpenInBrowser();
  return (
    <>
      <ScreenHeader title={login}>
        <IconButton
          icon="link-external"
          label="Open on GitHub"
          onPress={() =>
            openInBrowser(`${config.githubWebUrl}/${encodeURIComponent(login)}`)
          }
        />
      </ScreenHeader>
      <UserPage login={login} />
    </>
  );
}
