export { briefly, orUnavailable, within } from './patience';
export { retryDueRows } from './retries';
