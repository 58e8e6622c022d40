import type { GymProgress } from '@ksg/core';
import { lessonById, type Lesson } from '@ksg/lessons';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Coach } from '@/components/art/Coach';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useGymNotes } from '@/hooks/useGymNotes';
import { useGymProgress } from '@/hooks/useGymProgress';
import { useSave } from '@/hooks/useSave';
import { queueLesson } from '@/lib/offline/activeRecords';
import { LessonPlayer } from './LessonPlayer';
import { LessonResult, TryIt } from './LessonResult';

/** A preview records nothing. */
export function LessonScreen({
  id,
  preview,
}: {
  id: string;
  preview?: boolean;
}): ReactElement | null {
  const lesson = lessonById(id);
  const [{ ready }] = useGymNotes();
  if (!lesson) {
    return (
      <Screen back>
        <EmptyState
          art={<Coach mood="thinking" size={140} />}
          title="Pip can’t find that lesson"
          message="Go back and pick another one."
        />
      </Screen>
    );
  }
  if (!ready) return null;
  return preview ? <Preview lesson={lesson} /> : <KidLesson key={id} lesson={lesson} />;
}

function KidLesson({ lesson }: { lesson: Lesson }): ReactElement {
  const progress = useGymProgress();
  const [{ places }, note] = useGymNotes();
  const [client_id] = useState(randomUUID);
  const [before, setBefore] = useState<GymProgress>();

  const { save: finish } = useSave(async () => {
    // A clock that runs slow must not put the lesson before the assignment that led to it.
    const assigned = progress.assignments.find(({ lesson_id }) => lesson_id === lesson.id);
    const now = new Date().toISOString();
    const occurred_at = assigned && assigned.assigned_at > now ? assigned.assigned_at : now;
    await queueLesson({ lesson_id: lesson.id, coins: lesson.coins, client_id, occurred_at });
    setBefore(progress);
    note({ places: { ...places, [lesson.id]: undefined } });
  });

  if (before) return <LessonResult lesson={lesson} before={before} after={progress} />;
  return (
    <LessonPlayer
      lesson={lesson}
      left={places[lesson.id]}
      onMove={(place) => note({ places: { ...places, [lesson.id]: place } })}
      onFinish={() => void finish()}
    />
  );
}

function Preview({ lesson }: { lesson: Lesson }): ReactElement {
  const [finished, setFinished] = useState(false);
  return finished ? (
    <Screen back title="End of the preview" footer={<Button label="Done" onPress={goBack} />}>
      <TryIt lesson={lesson} />
      <Text tone="secondary">{`Nothing was recorded. A child earns ${lesson.coins} reward coins the first time.`}</Text>
    </Screen>
  ) : (
    <LessonPlayer
      lesson={lesson}
      title={`Preview: ${lesson.title}`}
      onFinish={() => setFinished(true)}
    />
  );
}
