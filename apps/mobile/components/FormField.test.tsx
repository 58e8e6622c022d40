import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { FormField } from './FormField';
import { Screen } from './Screen';

function Form({ save }) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: '' } });
  const submit = handleSubmit((values) => save(values, setError));
  return (
    <Screen footer={<Button label="Save" loading={formState.isSubmitting} onPress={submit} />}>
      <FormField control={control} name="name" label="Name" />
    </Screen>
  );
}

test('a refused value stays, with its error beside it', async () => {
  render(<Form save={(_values, setError) => setError('name', { message: 'Too long.' })} />);
  await userEvent.type(screen.getByLabelText('Name'), 'Bike');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Too long.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
});

test('a second tap during a save does nothing', async () => {
  const save = jest.fn(() => new Promise(() => {}));
  render(<Form save={save} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(save).toHaveBeenCalledTimes(1);
});
