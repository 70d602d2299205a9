import {baseApi} from '../baseApi';
import {createRecordReceiver} from './records';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** An `end` event repeats the record of `start`. */
const ENTITIES_BY_EVENT_TYPE = {
  start: 'workDay',
  visit: 'visit',
  task: 'task',
  order: 'order',
  payment: 'payment',
  dispatch: 'dispatch',
};

/** The events' records go into the record tables; the cache keeps the rest. */
async function fetchTimeline({userId, date}, api, _options, sendRequest) {
  const receiveRecords = createRecordReceiver(api);
  const {data, error} = await sendRequest({
    url: `/users/${encodeURIComponent(userId)}/timeline`,
    params: {date},
  });
  if (error) {
    return {error};
  }
  /** @type {Schemas['Timeline']} */
  const {events, period, plannedVisits, points, summary, workDay} = data;
  for (const [type, entity] of Object.entries(ENTITIES_BY_EVENT_TYPE)) {
    const typeEvents = events.filter(event => event.type === type);
    receiveRecords(
      entity,
      typeEvents.map(event => event.record),
    );
  }
  return {data: {period, plannedVisits, points, summary: workDay && summary}};
}

export const timelineApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTimeline: build.query({queryFn: fetchTimeline}),
    /** @returns {Schemas['TimelineViews']} */
    listTimelineViews: build.query({
      query: () => ({url: '/me/timeline-views'}),
    }),
  }),
});
