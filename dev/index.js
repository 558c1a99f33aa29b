/**
 * The browser preview's entry. Add `?pro` to the address to start with Pro.
 * `window.starwakeDev` gives tests and the console access to the running app.
 */
import {StackActions} from '@react-navigation/native';
import {AppRegistry} from 'react-native';
import App from '../src/App';
import {warmUpMarkdown} from '../src/components/markdown/warm_up';
import {createPreviewServices} from './stand_ins/create_services';

const {token, isPro, isOnline} = window.STARWAKE_STAND_INS ?? {
  isPro: new URLSearchParams(window.location.search).has('pro'),
};
const services = createPreviewServices({isPro, isOnline});

async function exposeApp({store, navigation}) {
  warmUpMarkdown();
  if (token) {
    await store.session.signInWithToken(token);
  }
  window.starwakeDev = {
    services,
    store,
    signIn: store.session.signInWithToken,
    /** Selects the tab `name`, such as "StarsTab", or pushes the screen `name`. */
    navigate(name, params) {
      if (name.endsWith('Tab')) {
        navigation.navigate(name);
      } else {
        navigation.dispatch(StackActions.push(name, params));
      }
    },
  };
}

AppRegistry.registerComponent('Starwake', () => App);
performance.mark('run-application');
AppRegistry.runApplication('Starwake', {
  rootTag: document.getElementById('root'),
  initialProps: {services, config: window.STARWAKE_CONFIG, onReady: exposeApp},
});
