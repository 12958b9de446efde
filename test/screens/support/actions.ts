import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

const SETTLE_MS = 100;
export const ANIMATION_MS = 1_000;

/** Runs the replies, animation frames and batched query updates that an action set off. */
export function flushUpdates(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Reports one size to every view that measures itself. A sheet animates, and a chart draws, only after that. */
export async function emitLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 400 };
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && 'onLayout' in node.props,
  );
  await act(async () => {
    for (const view of views) view.props.onLayout?.({ nativeEvent: { layout }, persist: () => {} });
  });
  await flushUpdates(ANIMATION_MS);
}

/** A string matches the whole accessible name; use a RegExp for part of a row. */
export async function pressByRole(role: string, name: string | RegExp, container = screen) {
  await userEvent.press(await container.findByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const openTab = (name: string | RegExp) => pressByRole('tab', name);
export const chooseOption = (name: string | RegExp) => pressByRole('radio', name);

export function pressDialogButton(name: string) {
  // A dialog is a container, not an accessibility element, so a query by role does not match it.
  return pressByRole('button', name, within(screen.UNSAFE_getByProps({ role: 'alertdialog' })));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
