import {baseApi} from '../baseApi';

export const attendanceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // `params` has `month` or `date`, and optionally `userId`.
    listAttendanceDays: build.query({
      query: params => ({url: '/attendance', params}),
      transformResponse: ({days}) => days,
    }),
  }),
});
