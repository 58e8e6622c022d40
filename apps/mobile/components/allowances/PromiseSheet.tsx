import { joiResolver } from '@hookform/resolvers/joi';
import { formatCents, promiseFormSchema, type MoneyPromise, type PromiseTerms } from '@ksg/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, type Resolver } from 'react-hook-form';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useSave } from '@/hooks/useSave';
import { useAddToBookMutation, useChangeBookMutation } from '@/lib/api/allowancesApi';

type Typed = Record<keyof PromiseTerms, string>;
type Props = { kidId: string; promise?: MoneyPromise; onClose: () => void };

export function PromiseSheet({ kidId, promise, onClose }: Props): ReactElement {
  const [client_id] = useState(() => randomUUID());
  const [add] = useAddToBookMutation();
  const [change] = useChangeBookMutation();
  const form = useForm({
    resolver: joiResolver(promiseFormSchema) as Resolver<Typed, unknown, PromiseTerms>,
    defaultValues: {
      description: promise?.description ?? '',
      amount_cents: promise ? formatCents(promise.amount_cents) : '',
      due_date: promise?.due_date ?? '',
    },
  });
  const { save, saving } = useSave(
    async (terms: PromiseTerms) => {
      if (promise) await change({ url: `/promises/${promise.id}`, data: terms }).unwrap();
      else await add({ url: '/promises', data: { ...terms, client_id, kid_id: kidId } }).unwrap();
      onClose();
    },
    { form },
  );

  return (
    <FormSheet
      title={promise ? 'Edit promise' : 'New promise'}
      submitLabel="Save promise"
      dirty={form.formState.isDirty}
      saving={saving}
      onSubmit={() => void form.handleSubmit(save)()}
      onClose={onClose}
    >
      <FormField control={form.control} name="description" label="What is it for?" />
      <FormField control={form.control} name="amount_cents" label="Amount" inputMode="decimal" />
      <Controller
        control={form.control}
        name="due_date"
        render={({ field, fieldState }) => (
          <>
            <DateField
              label="Due date (optional)"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
            {!!field.value && (
              <Button variant="quiet" label="Remove the date" onPress={() => field.onChange('')} />
            )}
          </>
        )}
      />
    </FormSheet>
  );
}
