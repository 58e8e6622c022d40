import type { Goal, GoalType } from '@ksg/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { useSignIn } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { dropDraftPhoto, readDraft, writeDraft, type GoalDraft } from '@/lib/goals/goalDrafts';
import { blankValues, goalValues, starterValues, type GoalValues } from '@/lib/goals/goalValues';
import { starterFor } from '@/lib/goals/starters';
import { GoalForm } from './GoalForm';

type Props = {
  edited?: Goal;
  type?: GoalType;
  starter?: string;
  pickDate?: boolean;
  onSaved: (goal: Goal) => void;
};

type Start = { base: GoalValues; draft: GoalDraft; resumed: boolean };

/** Opens the goal form where it was left, or afresh. */
export function GoalEditor({ type = 'personal', starter, ...props }: Props): ReactElement {
  const { edited } = props;
  const person = useSignIn();
  const today = useToday();
  const [start, setStart] = useState<Start>();

  function begin(kept: GoalDraft | null): void {
    const idea = starterFor(starter);
    const changes = idea ? starterValues(idea, today) : {};
    setStart({
      base: edited ? goalValues(edited) : blankValues(today, type),
      draft: kept ?? { client_id: randomUUID(), starter, changes },
      resumed: !!kept,
    });
  }

  const resume = useEffectEvent((kept: GoalDraft | null) =>
    begin(starter && kept?.starter !== starter ? null : kept),
  );
  const read = useEffectEvent(() => readDraft(person, edited?.id).catch(() => null));
  useEffect(() => void read().then((kept) => resume(kept)), []);

  function startOver(photo: string | null): void {
    dropDraftPhoto(person.user.id, photo);
    void writeDraft(person.user.id, edited?.id, null);
    begin(null);
  }

  const title = edited ? 'Edit goal' : 'New goal';
  if (!start) {
    return (
      <Screen back title={title}>
        {null}
      </Screen>
    );
  }
  return (
    <GoalForm
      key={start.draft.client_id}
      title={title}
      base={start.base}
      draft={start.draft}
      onStartOver={start.resumed ? startOver : undefined}
      {...props}
    />
  );
}
