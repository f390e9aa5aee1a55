import { render, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { Row } from "./Row";
import { Text } from "./Text";

/** Returns queries for the column that holds the title. */
function renderRow(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  render(<Row title="Lentils" leading={<Text>Picture</Text>} trailing={<Text>Badge</Text>} />);
  return within(screen.UNSAFE_getByProps({ className: "flex-1" }));
}

test("a badge is beside the title on a small phone", () => {
  const titleColumn = renderRow(1);

  expect(screen.getByText("Badge")).toBeOnTheScreen();
  expect(titleColumn.queryByText("Badge")).toBeNull();
});

test("at 200% text a badge is below the title", () => {
  expect(renderRow(2).getByText("Badge")).toBeOnTheScreen();
});

test("at 200% text the illustration is omitted", () => {
  renderRow(2);

  expect(screen.queryByText("Picture")).toBeNull();
});
