import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldShell } from '@/components/FieldShell';
import { Segments } from '@/components/Segments';
import type { GoalFormState } from '@/lib/goals/goalValues';

const LABEL = 'Who is saving';
const OPTIONS = [
  { value: 'personal', label: 'Just me' },
  { value: 'group', label: 'Group goal' },
] as const;
const GROUP_HINT = 'You’ll get an invite code, so that family can save for it with you.';

/** `fixed` is for a parent, whose goals are always group goals. */
export function GoalTypeChoice({
  form,
  fixed,
}: {
  form: GoalFormState;
  fixed: boolean;
}): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'type' });
  return (
    <FieldShell
      label={fixed ? 'Group goal' : LABEL}
      error={fieldState.error?.message}
      hint={field.value === 'group' ? GROUP_HINT : undefined}
    >
      {!fixed && (
        <Segments label={LABEL} options={OPTIONS} value={field.value} onChange={field.onChange} />
      )}
    </FieldShell>
  );
}
