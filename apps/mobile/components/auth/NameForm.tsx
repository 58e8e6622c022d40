import { joiResolver } from '@hookform/resolvers/joi';
import { nameSchema } from '@ksg/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { useSave } from '@/hooks/useSave';

type Props = {
  hint?: string;
  initialName?: string;
  submitLabel?: string;
  onSubmit: (name: string) => Promise<unknown>;
};

type Values = { display_name: string };

export function NameForm({
  hint,
  initialName = '',
  submitLabel = 'Continue',
  onSubmit,
}: Props): ReactElement {
  const form = useForm<Values, unknown, Values>({
    resolver: joiResolver(nameSchema),
    defaultValues: { display_name: initialName },
  });
  const { save, saving } = useSave(({ display_name }: Values) => onSubmit(display_name), { form });
  const submit = (): void => void form.handleSubmit(save)();
  return (
    <>
      <FormField
        control={form.control}
        name="display_name"
        label="First name"
        hint={hint}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} loading={saving} onPress={submit} />
    </>
  );
}
