import { codeField, emailCodeField } from '@ksg/core';
import { useState, type ReactElement } from 'react';
import { useSave } from '@/hooks/useSave';
import { isPassing } from '@/lib/api/failure';
import { Button } from './Button';
import { CodeField } from './CodeField';
import { QrScanner } from './QrScanner';

type Props = {
  label: string;
  /** Sends the code. Its refusal is shown under the field. */
  onSubmit: (code: string) => Promise<unknown>;
  submitLabel?: string;
  initialCode?: string;
  /** The digits from an e-mail, in place of a code that can also be scanned. */
  mailed?: boolean;
};

/** Asks for a code, and sends it as soon as it is complete. */
export function CodeForm({
  label,
  onSubmit,
  submitLabel = 'Continue',
  initialCode = '',
  mailed = false,
}: Props): ReactElement {
  const [code, setCode] = useState(initialCode);
  const [error, setError] = useState<string>();
  const { save, saving } = useSave(onSubmit, {
    onFailure: (failure) => {
      if (isPassing(failure) && failure.status !== 429) return false;
      setError(failure.message);
      return true;
    },
  });

  function change(typed: string): void {
    setCode(typed);
    setError(undefined);
  }

  function submit(typed: string): void {
    const checked = (mailed ? emailCodeField : codeField).validate(typed);
    setCode(typed);
    setError(checked.error?.message);
    if (!checked.error) void save(checked.value);
  }

  return (
    <>
      <CodeField
        label={label}
        value={code}
        onChange={change}
        onFilled={submit}
        error={error}
        digits={mailed}
        autoFocus={mailed}
      />
      <Button label={submitLabel} loading={saving} onPress={() => submit(code)} />
      {!mailed && <QrScanner onCode={submit} />}
    </>
  );
}
