import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function pressRadio(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: Name): Promise<void> {
  return pressControl('tab', name);
}

export async function setSwitch(name: Name, isOn: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(name), 'valueChange', isOn);
}

/** Replaces the text of the input with this label, as a paste does. */
export async function fillInput(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the dropdown with this label and presses one of its items. */
export async function selectDropdownItem(fieldLabel: string, itemLabel: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${fieldLabel}:(?!.* flatlist$)`)));
  fireEvent.press(await screen.findByLabelText(itemLabel));
}

export async function waitForTextRemoval(text: Name): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
