import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DateField } from './DateField';

const picker = () => screen.UNSAFE_getByType('DatePicker').props;

test('the picker opens on its day, and gives back the day on the phone’s calendar', async () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-07-02" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Due: Jul 2, 2027' }));
  expect(picker()).toMatchObject({ open: true, date: new Date(2027, 6, 2, 12) });

  act(() => picker().onConfirm(new Date(2027, 11, 31, 23, 59)));
  expect(onChange).toHaveBeenCalledWith('2027-12-31');
  expect(picker().open).toBe(false);
});

test('for a passed date it can open by itself, on the first day allowed', () => {
  render(
    <DateField autoOpen label="Due" value="2027-01-01" min="2027-06-03" onChange={jest.fn()} />,
  );
  expect(picker()).toMatchObject({ open: true, date: new Date(2027, 5, 3, 12) });
});
