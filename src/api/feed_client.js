import {ApiError} from './api_error';
import {sendHttpRequest} from './http_client';

function getErrorKind(status) {
  if (status >= 500 || status === 429) {
    return 'server';
  }
  return status === 404 ? 'notFound' : 'invalid';
}

/** Sends requests to Starwake's own server. It never attaches the user's token. */
export class FeedClient {
  #baseUrl;

  constructor({baseUrl}) {
    this.#baseUrl = baseUrl;
  }

  async send(request) {
    const response = await sendHttpRequest({
      ...request,
      url: this.#baseUrl + request.url,
    });
    const {status, body} = response;
    if (status < 400 || request.nullStatuses?.includes(status)) {
      return response;
    }
    throw new ApiError(getErrorKind(status), {status, body});
  }
}
