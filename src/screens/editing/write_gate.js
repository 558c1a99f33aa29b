import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import Banner from '../../components/states/banner';
import SignInPrompt from '../../components/states/sign_in_prompt';
import {useRepository} from '../../hooks/use_repository';
import {useStore} from '../../hooks/use_store';

function getAccessWarning(repository) {
  if (repository?.archived) {
    return 'This repository is archived, so it takes no changes';
  }
  return repository?.permissions?.push === false
    ? 'You do not have write access to this repository'
    : null;
}

/** Asks for a sign-in instead of `children`, and warns before any typing if `repoFullName` is read-only. */
function WriteGate({repoFullName, children}) {
  const {session} = useStore();
  const warning = getAccessWarning(useRepository(repoFullName).data);
  if (!session.isSignedIn) {
    return (
      <ScrollView>
        <SignInPrompt message="Changes on GitHub are made with your account." />
      </ScrollView>
    );
  }
  return (
    <>
      {warning && <Banner icon="lock" text={warning} />}
      {children}
    </>
  );
}

export default observer(WriteGate);
