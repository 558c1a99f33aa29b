import {encodePath} from '../utils/urls';
import {createFeedRequest} from './requests';

export const TIMELINE_DAY_COUNT = 180;

export function createTrendingRequest({period, language}) {
  return createFeedRequest('/trending', {
    query: {period, language},
    getItems: body => body.items,
  });
}

export function createInsightRequest(repoFullName) {
  return createFeedRequest(`/insight/${encodePath(repoFullName)}`);
}

export function createRanksRequest(repoFullName) {
  return createFeedRequest(`/ranks/${encodePath(repoFullName)}`, {
    query: {days: TIMELINE_DAY_COUNT},
  });
}

export function createDeepDiveRequest(repoFullName) {
  return createFeedRequest(`/deepdive/${encodePath(repoFullName)}`);
}

/** @param {string} [date] YYYY-MM-DD. Default: the latest observed day. */
export function createBriefRequest(date) {
  return createFeedRequest('/brief', {
    query: {date},
    getItems: body => body.items,
  });
}

export function createLanguagesRequest() {
  return createFeedRequest('/languages');
}

export function createPicksRequest() {
  return createFeedRequest('/picks');
}

/** Repositories are matched against this list on the device, so their names stay private. */
export function createSummariesRequest() {
  return createFeedRequest('/summaries', {
    getItems: body => body.items,
    maxAgeMs: 60 * 60 * 1000,
  });
}
