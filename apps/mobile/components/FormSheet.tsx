import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  submitLabel: string;
  dirty: boolean;
  saving: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that asks before it drops typed text. */
export function FormSheet({
  title,
  submitLabel,
  dirty,
  saving,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={() => (dirty ? setAsking(true) : onClose())}
      footer={<Button label={submitLabel} loading={saving} onPress={onSubmit} />}
    >
      {children}
      <ConfirmDialog
        visible={asking}
        danger
        title="Discard what you typed?"
        message="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setAsking(false)}
      />
    </Sheet>
  );
}
