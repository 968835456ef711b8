import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '../i18n';
import { press } from '../../test/press';
import { Button } from './button';
import { Checkbox } from './checkbox';
import { Picture } from './picture';
import { PicturePlaceholder } from './picture-placeholder';
import { QuantityStepper } from './quantity-stepper';
import { Select } from './select';
import { TextField } from './text-field';

test('a loading button cannot be pressed again', () => {
  const onPress = jest.fn();
  render(<Button label="Place order" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Place order', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a checkbox tells its state and toggles', () => {
  const onChange = jest.fn();
  render(<Checkbox label="Receipt issued" isChecked onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Receipt issued', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a field shows and announces its error in place of its hint', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<TextField label="Phone" hint="For the rider" error="Enter a phone number" />);

  expect(screen.getByRole('alert', { name: 'Enter a phone number' })).toBeTruthy();
  expect(announce).toHaveBeenCalledWith('Enter a phone number');
  expect(screen.queryByText('For the rider')).toBeNull();
});

test('a password stays hidden until it is revealed', () => {
  render(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
});

test('a stepper stops at its maximum, and offers Remove as its last step down', async () => {
  const onChange = jest.fn();
  render(<QuantityStepper label="Adobo" value={1} min={0} max={1} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase Adobo' }));
  await press('Remove Adobo');

  expect(onChange.mock.calls).toEqual([[0]]);
});

test('a select closes its sheet on a choice', () => {
  const onChange = jest.fn();
  const options = [{ value: 'drinks', label: 'Drinks' }];
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Select label="Category" options={options} value={null} onChange={onChange} />
    </SafeAreaInsetsContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Category, Choose' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Drinks' }));

  expect(onChange).toHaveBeenCalledWith('drinks');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a picture that fails gives way to the placeholder until its address changes', () => {
  render(<Picture name="Adobo" uri="https://example.com/gone.webp" />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(PicturePlaceholder)).not.toBeNull();

  screen.rerender(<Picture name="Adobo" uri="https://example.com/new.webp" />);
  expect(screen.UNSAFE_queryByType(PicturePlaceholder)).toBeNull();
});
