import {baseApi} from '../baseApi';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const attendanceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * `params` has `month` or `date`, and optionally `userId`.
     *
     * @returns {Schemas['AttendanceDay'][]}
     */
    listAttendanceDays: build.query({
      query: params => ({url: '/attendance', params}),
      transformResponse: ({days}) => days,
    }),
  }),
});
