import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LazyAssign, LazyScreen } from '@/components/lessons/LazyScreen';

export default function AssignLessons(): ReactElement {
  const { kid_id } = useLocalSearchParams<{ kid_id?: string }>();
  return (
    <LazyScreen>
      <LazyAssign firstKidId={kid_id} />
    </LazyScreen>
  );
}
