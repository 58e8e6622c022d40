import { joiResolver } from '@hookform/resolvers/joi';
import { allowanceFormSchema, formatCents, type Allowance, type AllowanceTerms } from '@ksg/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, type Resolver } from 'react-hook-form';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Segments } from '@/components/Segments';
import { useSave } from '@/hooks/useSave';
import { useToday } from '@/hooks/useToday';
import { useAddToBookMutation, useChangeBookMutation } from '@/lib/api/allowancesApi';

type Typed = Omit<AllowanceTerms, 'amount_cents'> & { amount_cents: string };
type Props = { kidId: string; allowance?: Allowance; onClose: () => void };

const CADENCES = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

export function AllowanceSheet({ kidId, allowance, onClose }: Props): ReactElement {
  const today = useToday();
  const [client_id] = useState(() => randomUUID());
  const [add] = useAddToBookMutation();
  const [change] = useChangeBookMutation();
  const form = useForm({
    resolver: joiResolver(allowanceFormSchema) as Resolver<Typed, unknown, AllowanceTerms>,
    defaultValues: {
      amount_cents: allowance ? formatCents(allowance.amount_cents) : '',
      cadence: allowance?.cadence ?? 'weekly',
      next_due: allowance?.next_due ?? today,
    },
  });
  const { save, saving } = useSave(
    async (terms: AllowanceTerms) => {
      if (allowance) await change({ url: `/allowances/${allowance.id}`, data: terms }).unwrap();
      else await add({ url: '/allowances', data: { ...terms, client_id, kid_id: kidId } }).unwrap();
      onClose();
    },
    { form },
  );

  return (
    <FormSheet
      title={allowance ? 'Edit allowance' : 'New allowance'}
      submitLabel="Save allowance"
      dirty={form.formState.isDirty}
      saving={saving}
      onSubmit={() => void form.handleSubmit(save)()}
      onClose={onClose}
    >
      <FormField control={form.control} name="amount_cents" label="Amount" inputMode="decimal" />
      <Controller
        control={form.control}
        name="cadence"
        render={({ field }) => (
          <Segments
            label="How often"
            options={CADENCES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="next_due"
        render={({ field, fieldState }) => (
          <DateField
            label="Next due date"
            min={today}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormSheet>
  );
}
