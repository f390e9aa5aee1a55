import { act, fireEvent, screen } from "expo-router/testing-library";

/** Also waits for the state updates that follow the press without a delay. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
