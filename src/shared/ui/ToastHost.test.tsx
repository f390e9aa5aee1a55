import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ToastHost } from "./ToastHost";
import { showToast } from "./toastStore";

const KEYBOARD_HEIGHT = 336;

test("a toast is shown above the open keyboard", () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );

  act(() => {
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: KEYBOARD_HEIGHT } });
    showToast({ message: "Added." });
  });

  const toast = screen.UNSAFE_getByProps({ role: "status" });
  expect(toast.props.style.bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
