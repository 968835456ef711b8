import { screen, userEvent, waitFor } from '@testing-library/react-native';

const user = userEvent.setup();

/** Presses a control as a person would: once it has stood still for long enough to be read. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => {
    const found = screen.getByRole(role, { name, disabled: false });
    expect(found).not.toHaveStyle({ pointerEvents: 'none' });
    return found;
  });
  await user.press(control);
}
