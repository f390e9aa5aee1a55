import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton } from "./interactions";
import type { FakeServer } from "../fake-server/fakeServer";

export async function acknowledgeAdvisory() {
  const checkbox = await screen.findByRole("checkbox", { name: "I understand" });
  if (!screen.queryByRole("checkbox", { checked: true })) fireEvent.press(checkbox);
  await screen.findByRole("checkbox", { checked: true });
}

/** Goes from the welcome screen to the email screen and submits `email`. */
export async function submitEmail(email: string) {
  await acknowledgeAdvisory();
  await pressButton("Continue with email");
  fireEvent.changeText(await screen.findByLabelText("Email address"), email);
  await pressButton("Send code");
}

/** Goes from the welcome screen to Home. */
export async function signInWithCode(server: FakeServer, email: string) {
  await submitEmail(email);
  const codeInput = await screen.findByLabelText("Six-digit code");
  fireEvent.changeText(codeInput, server.state.verificationCodesByEmail[email]);
  await screen.findByRole("tab", { name: "Home" });
}
