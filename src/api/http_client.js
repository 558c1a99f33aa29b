import axios from 'axios';
import {Base64} from 'js-base64';
import {ApiError} from './api_error';

export const REQUEST_TIMEOUT_MS = 10000;

function toApiError(axiosError) {
  if (axios.isCancel(axiosError)) {
    return new ApiError('cancelled');
  }
  return new ApiError(axiosError.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
}

function parseJson(text, status) {
  try {
    return text === '' ? {} : JSON.parse(text);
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
  const response = await axios
    .request({
      url,
      method,
      // The platform's HTTP cache would serve pre-write data and outlive sign-out.
      headers: {'Cache-Control': 'no-cache, no-store', ...headers},
      data: body,
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      responseType: responseType === 'base64' ? 'arraybuffer' : 'text',
      transformResponse: data => data,
      validateStatus: null,
    })
    .catch(error => {
      throw toApiError(error);
    });
  return {
    status: response.status,
    headers: response.headers.toJSON(),
    body: decodeBody(response, responseType),
  };
}
