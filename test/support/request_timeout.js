import axios from 'axios';

/** Makes the app's requests time out almost at once, until the test ends. */
export function shortenRequestTimeout() {
  axios.interceptors.request.use(config => ({...config, timeout: 50}));
}

afterEach(() => axios.interceptors.request.clear());
