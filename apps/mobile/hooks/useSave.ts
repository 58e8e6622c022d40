import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isApiFailure, isPassing, type ApiFailure } from '@/lib/api/failure';
import { showPlanExpired } from '@/lib/api/showPlanExpired';
import { toast } from '@/lib/toast';

interface Options<Values extends FieldValues, Input> {
  /** Takes refusals of its fields, and is submitted afresh on a retry. */
  form?: UseFormReturn<Values, unknown, Input>;
  /** The form's names for the API's fields, where they differ. */
  fields?: Record<string, Path<Values>>;
  /** Sees a failure first, and returns true if it has shown it. */
  onFailure?: (failure: ApiFailure) => boolean;
}

interface Save<Input> {
  /** Resolves to whether it worked, and never rejects. A second call meanwhile does nothing. */
  save: (input: Input) => Promise<boolean>;
  saving: boolean;
}

/** The one way that a write shows its progress and its failure. `work` unwraps its mutation. */
export function useSave<Input = void, Values extends FieldValues = FieldValues>(
  work: (input: Input) => Promise<unknown>,
  { form, fields, onFailure }: Options<Values, Input> = {},
): Save<Input> {
  const [saving, setSaving] = useState(false);
  const busy = useRef(false);
  const offersRetry = useRef(false);
  const retry = useRef<(input: Input) => unknown>(null);

  useEffect(() => {
    retry.current = (input) => (form ? form.handleSubmit(save)() : save(input));
  });
  useEffect(
    () => () => {
      retry.current = null;
      if (offersRetry.current) toast.hide();
    },
    [],
  );

  function offerRetry(message: string, input: Input): void {
    offersRetry.current = true;
    const onPress = (): void => void retry.current?.(input);
    toast.error(message, retry.current ? { label: 'Retry', onPress } : undefined);
  }

  function show(failure: ApiFailure, input: Input): void {
    // A 401 has already returned the app to sign-in.
    if (failure.status === 401 || onFailure?.(failure)) return;
    const { status, field = '', message } = failure;
    const name = fields?.[field] ?? (field as Path<Values>);
    if (status === 403) showPlanExpired();
    else if (form && name in form.getValues()) {
      form.setError(name, { message }, { shouldFocus: true });
    } else if (status === 'offline') offerRetry('No connection. Nothing you typed is lost.', input);
    else if (isPassing(failure) && status !== 429) offerRetry(message, input);
    else toast.error(message);
  }

  async function save(input: Input): Promise<boolean> {
    if (busy.current) return false;
    busy.current = true;
    setSaving(true);
    if (offersRetry.current) toast.hide();
    offersRetry.current = false;
    try {
      await work(input);
      return true;
    } catch (error) {
      if (isApiFailure(error)) show(error, input);
      else {
        console.error(error);
        offerRetry('That didn’t work. Nothing you typed is lost.', input);
      }
      return false;
    } finally {
      busy.current = false;
      setSaving(false);
    }
  }

  return { save, saving };
}
