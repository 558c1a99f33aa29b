import axios from 'axios';
import {REQUEST_TIMEOUT_MS, sendHttpRequest} from '../../src/api/http_client';

const REQUEST = {url: 'http://127.0.0.1/unused'};
const defaultAdapter = axios.defaults.adapter;

function replyNever() {
  axios.defaults.adapter = ({signal}) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
}

function replyWith(status, data) {
  axios.defaults.adapter = async () => ({status, data, headers: {}});
}

afterEach(() => {
  axios.defaults.adapter = defaultAdapter;
  jest.useRealTimers();
});

test('a request times out without help from the platform', async () => {
  jest.useFakeTimers();
  replyNever();
  const outcome = sendHttpRequest(REQUEST).catch(error => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({kind: 'timeout'});
});

test('a request that its caller aborts is cancelled', async () => {
  replyNever();
  const controller = new AbortController();
  const response = sendHttpRequest({...REQUEST, signal: controller.signal});

  controller.abort();

  await expect(response).rejects.toMatchObject({kind: 'cancelled'});
});

test('a 200 without a body is malformed', async () => {
  replyWith(200, '');

  await expect(sendHttpRequest(REQUEST)).rejects.toMatchObject({
    kind: 'malformed',
  });
});

test.each([
  [204, ''],
  [502, '<html>'],
  [500, 'null'],
])('a %i with the body "%s" gives an empty object', async (status, data) => {
  replyWith(status, data);

  expect((await sendHttpRequest(REQUEST)).body).toEqual({});
});
