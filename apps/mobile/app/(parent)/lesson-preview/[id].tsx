import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LazyLesson, LazyScreen } from '@/components/lessons/LazyScreen';

export default function LessonPreview(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LazyScreen>
      <LazyLesson id={id} preview />
    </LazyScreen>
  );
}
