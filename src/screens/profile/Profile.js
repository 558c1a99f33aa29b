import SignInPrompt from '../../components/states/sign_in_prompt';

export default function Profile() {
  return <SignInPrompt />;
}
