import { act, fireEvent, screen } from "expo-router/testing-library";

import { pressButton } from "@dev/testing/interactions";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { acknowledgeAdvisory, signInWithCode, submitEmail } from "@dev/testing/signIn";

const EMAIL = "maya@example.org";
const PASSWORD = "correct horse battery";

function renderWithError(status: number, errorCode: string, headers = {}) {
  const fetch = async () => new Response(JSON.stringify({ errorCode }), { status, headers });
  return renderApp({ server: createBackend().server, services: { fetch } });
}

async function openCodeScreen() {
  const { server } = createBackend();
  await renderApp({ server });
  await submitEmail(EMAIL);
  const codeInput = await screen.findByLabelText("Six-digit code");
  server.state.verificationCodesByEmail[EMAIL] = "012345";
  return { server, codeInput };
}

async function submitPassword(password: string) {
  const { server, account } = createBackend({ email: EMAIL });
  account.password = PASSWORD;
  await renderApp({ server });
  await acknowledgeAdvisory();
  await pressButton("Sign in with a password");
  fireEvent.changeText(await screen.findByLabelText("Email address"), " Maya@Example.org ");
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}

describe("email", () => {
  test("a mistyped address gets an inline error and no request", async () => {
    const { server } = createBackend();
    await renderApp({ server });

    await submitEmail("maya@example");

    expect(await screen.findByText(/doesn’t look like an email address/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test("an address that only the server rejects gets the same error", async () => {
    await renderWithError(422, "validation_failed");

    await submitEmail("maya@example..org");

    expect(await screen.findByText(/doesn’t look like an email address/)).toBeOnTheScreen();
  });

  test("a mail failure is reported", async () => {
    await renderWithError(503, "mail_unavailable");

    await submitEmail(EMAIL);

    expect(await screen.findByText(/couldn’t send the email/)).toBeOnTheScreen();
  });

  test("a rate limit says how long to wait", async () => {
    await renderWithError(429, "rate_limited", { "Retry-After": "1500" });

    await submitEmail(EMAIL);

    expect(await screen.findByText(/try again in 25 minutes/)).toBeOnTheScreen();
  });

  test("a code that was already sent can be entered during a rate limit", async () => {
    await renderWithError(429, "rate_limited");
    await submitEmail(EMAIL);

    await pressButton("I already have a code");

    expect(await screen.findByLabelText("Six-digit code")).toBeOnTheScreen();
  });

  test("Retry sends the code once the server is reachable", async () => {
    const { server } = createBackend();
    server.isReachable = false;
    await renderApp({ server });
    await submitEmail(EMAIL);
    await screen.findByText(/can’t reach Innerleaf/);

    server.isReachable = true;
    await pressButton("Retry");

    expect(await screen.findByText(`Enter the code we sent to ${EMAIL}`)).toBeOnTheScreen();
  });

  test("an address with a plus sign signs in", async () => {
    const { server } = createBackend();
    await renderApp({ server });

    await signInWithCode(server, "maya+gut@example.org");

    expect(server.state.accounts[1].profile.email).toBe("maya+gut@example.org");
  });
});

describe("code", () => {
  test("a pasted code signs in without a tap", async () => {
    const { codeInput } = await openCodeScreen();

    fireEvent.changeText(codeInput, "012 345");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  test("the input offers the code from the email", async () => {
    const { codeInput } = await openCodeScreen();

    expect(codeInput).toHaveProp("autoComplete", "one-time-code");
  });

  test("a wrong code gets an inline error and stays visible", async () => {
    const { codeInput } = await openCodeScreen();

    fireEvent.changeText(codeInput, "999999");

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
    expect(codeInput).toHaveDisplayValue("999999");
  });

  test("Retry verifies the same code after a network failure", async () => {
    const { server, codeInput } = await openCodeScreen();
    server.isReachable = false;
    fireEvent.changeText(codeInput, "012345");
    await screen.findByText(/can’t reach Innerleaf/);

    server.isReachable = true;
    await pressButton("Retry");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  test("a new code cannot be requested at once", async () => {
    await openCodeScreen();

    expect(screen.getByRole("button", { name: /Send a new code in/ })).toBeDisabled();
  });

  test("a new code can be requested after 30 seconds", async () => {
    const { server } = await openCodeScreen();
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton("Send a new code");

    expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
    expect(server.requests).toEqual(["POST /v1/auth/code", "POST /v1/auth/code"]);
  });
});

describe("password", () => {
  test("the correct password signs in", async () => {
    await submitPassword(PASSWORD);

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  test("a wrong password gets an inline error", async () => {
    await submitPassword("wrong");

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  });

  test("a forgotten password leads to a code, with the address kept", async () => {
    await submitPassword("wrong");

    await pressButton("Forgotten it? Email me a code");

    await screen.findByRole("button", { name: "Send code" });
    expect(screen.getByLabelText("Email address")).toHaveDisplayValue(/maya@example.org/i);
  });
});
