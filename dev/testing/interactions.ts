import { act, fireEvent, screen } from "expo-router/testing-library";

/** The default runs the work that has no real delay, such as an in-memory request. */
export function advanceTime(durationMs: number = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until the control is not busy, presses it, and runs the work that follows at once. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, busy: false }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
