import axios from 'axios';
import {Base64} from 'js-base64';
import {ApiError} from './api_error';

export const REQUEST_TIMEOUT_MS = 10000;

/**
 * The timer complements the native timeout, which iOS restarts at each received
 * byte and Android reports as a network error.
 */
async function requestWithDeadline(options, signal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) {
    abort();
  }
  try {
    return await axios.request({
      ...options,
      signal: controller.signal,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
    });
  } catch (error) {
    if (signal?.aborted) {
      throw new ApiError('cancelled');
    }
    const isTimeout = controller.signal.aborted || error.code === 'ETIMEDOUT';
    throw new ApiError(isTimeout ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function parseJson(text, status) {
  try {
    return text === '' && status !== 200 ? {} : (JSON.parse(text) ?? {});
  } catch {
    if (status >= 400) {
      return {};
    }
    throw new ApiError('malformed', {status});
  }
}

function decodeBody({data, status}, responseType) {
  if (responseType === 'base64') {
    const base64 = Base64.fromUint8Array(new Uint8Array(data));
    return status >= 400 ? parseJson(Base64.decode(base64), status) : base64;
  }
  return responseType === 'text' && status < 400
    ? data
    : parseJson(data, status);
}

/**
 * Resolves with the response for every HTTP status. Rejects with an ApiError
 * when no readable response arrives. Error bodies are always parsed as JSON.
 * The response's `url` is the one reached after redirects.
 *
 * @param {{responseType?: 'json' | 'text' | 'base64'}} options
 */
export async function sendHttpRequest({
  url,
  method = 'GET',
  headers,
  body,
  responseType = 'json',
  signal,
}) {
  const response = await requestWithDeadline(
    {
      url,
      method,
      // The platform's HTTP cache would serve pre-write data and outlive sign-out.
      headers: {'Cache-Control': 'no-cache, no-store', ...headers},
      data: body,
      // React Native sends and stores cookies by default.
      withCredentials: false,
      responseType: responseType === 'base64' ? 'arraybuffer' : 'text',
      transformResponse: data => data,
      validateStatus: null,
    },
    signal,
  );
  return {
    url: response.request?.responseURL || url,
    status: response.status,
    headers: response.headers.toJSON(),
    body: decodeBody(response, responseType),
  };
}
