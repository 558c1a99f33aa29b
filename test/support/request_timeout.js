import axios from 'axios';

/** Makes the app's requests, or those with `method`, time out almost at once, until the test ends. */
export function shortenRequestTimeout({method} = {}) {
  axios.interceptors.request.use(config => ({...config, timeout: 50}), null, {
    runWhen: config => !method || config.method === method.toLowerCase(),
  });
}

afterEach(() => axios.interceptors.request.clear());
