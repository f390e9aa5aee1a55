import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";

import { cameraBarcodeScanner } from "./cameraBarcodeScanner";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));

function renderViewfinder() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<cameraBarcodeScanner.Viewfinder {...handlers} />);
  return { ...handlers, camera: screen.UNSAFE_getByType(CameraView) };
}

test.each([true, false])("a permission with granted=%s is passed on", async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);

  expect(await cameraBarcodeScanner.requestPermission()).toBe(granted);
});

test("each barcode is reported once, however many frames contain it", () => {
  const { onScan, camera } = renderViewfinder();

  for (const data of ["OTHER", "OTHER", "7KQ2M9XA4P", "7KQ2M9XA4P"]) {
    fireEvent(camera, "barcodeScanned", { data });
  }

  expect(onScan.mock.calls).toEqual([["OTHER"], ["7KQ2M9XA4P"]]);
});

test("a camera that cannot start is reported", () => {
  const { onError, camera } = renderViewfinder();

  fireEvent(camera, "mountError", { message: "In use" });

  expect(onError).toHaveBeenCalledTimes(1);
});
