import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {warmUpMarkdown} from './src/components/markdown/warm_up';
import {createServices} from './src/native/create_services';

// build.config.js supplies these variables when the bundle is built.
const config = {
  feedUrl: process.env.STARWAKE_FEED_URL,
  githubApiUrl: process.env.STARWAKE_GITHUB_API_URL,
  githubWebUrl: process.env.STARWAKE_GITHUB_WEB_URL,
  oauthRedirectUri: 'starwake://oauth/callback',
  privacyUrl: process.env.STARWAKE_PRIVACY_URL,
  termsUrl: process.env.STARWAKE_TERMS_URL,
};
const services = createServices();

function Starwake() {
  return <App services={services} config={config} onReady={warmUpMarkdown} />;
}

AppRegistry.registerComponent(appName, () => Starwake);
