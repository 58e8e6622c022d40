import { Suspense, lazy, type ReactElement, type ReactNode } from 'react';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';

// One module holds all three. Were they apart, the lessons and pictures that they share would be
// bundled with the first screen.
const load = (): Promise<typeof import('./screens')> => import('./screens');

export const LazyAssign = lazy(async () => ({ default: (await load()).AssignScreen }));
export const LazyGym = lazy(async () => ({ default: (await load()).GymScreen }));
export const LazyLesson = lazy(async () => ({ default: (await load()).LessonScreen }));

export function LazyScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Suspense
      fallback={
        <Screen>
          <LoadingState />
        </Screen>
      }
    >
      {children}
    </Suspense>
  );
}
