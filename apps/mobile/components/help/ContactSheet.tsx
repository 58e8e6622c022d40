import { joiResolver } from '@hookform/resolvers/joi';
import { supportMessageSchema, type SupportMessage } from '@ksg/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useSave } from '@/hooks/useSave';
import { useContactSupportMutation } from '@/lib/api/supportApi';
import { toast } from '@/lib/toast';

export function ContactSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [client_id] = useState(() => randomUUID());
  const [contact] = useContactSupportMutation();
  const form = useForm<SupportMessage, unknown, SupportMessage>({
    resolver: joiResolver(supportMessageSchema),
    defaultValues: { client_id, subject: '', message: '' },
  });
  const { save, saving } = useSave(
    async (message: SupportMessage) => {
      await contact(message).unwrap();
      onClose();
      toast.success('We have your message.');
    },
    { form },
  );
  return (
    <FormSheet
      title="Contact support"
      submitLabel="Send"
      dirty={form.formState.isDirty}
      saving={saving}
      onSubmit={() => void form.handleSubmit(save)()}
      onClose={onClose}
    >
      <FormField control={form.control} name="subject" label="Subject" />
      <FormField
        control={form.control}
        name="message"
        label="Message"
        hint="The reply goes to your account’s e-mail address."
        multiline
      />
    </FormSheet>
  );
}
