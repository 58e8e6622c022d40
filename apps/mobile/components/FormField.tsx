import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Parsed> = Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
