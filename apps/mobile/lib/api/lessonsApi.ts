import type { GymProgress, LessonAssignment, NewAssignments } from '@ksg/core';
import { baseApi } from './baseApi';

export const lessonsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getGymProgress: build.query<GymProgress, string>({
      query: (kid_id) => ({ url: '/lessons/progress', params: { kid_id } }),
      providesTags: ['Lessons', 'Assignments'],
    }),
    assignLessons: build.mutation<{ assignments: LessonAssignment[] }, NewAssignments>({
      query: (data) => ({ url: '/assignments', method: 'POST', data }),
      invalidatesTags: (_, error) => (error ? [] : ['Assignments']),
    }),
    unassignLesson: build.mutation<unknown, string>({
      query: (id) => ({ url: `/assignments/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Assignments'],
    }),
  }),
});
