import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { DeviceDatePicker } from "./DeviceDatePicker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

function renderPicker() {
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(
    <DeviceDatePicker
      value="2027-01-09"
      minimumDate="2026-12-27"
      maximumDate="2027-01-10"
      {...handlers}
    />,
  );
  return { ...handlers, pickerProps: screen.UNSAFE_getByType(DateTimePicker).props };
}

test("the range covers the first and last day whole, in local time", () => {
  expect(renderPicker().pickerProps).toMatchObject({
    minimumDate: new Date(2026, 11, 27),
    maximumDate: new Date(2027, 0, 10, 23, 59, 59, 999),
  });
});

test("a selection is reported as a local calendar date", () => {
  const { pickerProps, onSelect } = renderPicker();

  pickerProps.onChange({ type: "set" }, new Date(2027, 0, 8, 23, 30));

  expect(onSelect).toHaveBeenCalledWith("2027-01-08");
});

test("cancelling selects nothing", () => {
  const { pickerProps, onSelect, onDismiss } = renderPicker();

  pickerProps.onChange({ type: "dismissed" }, new Date(2027, 0, 9));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
