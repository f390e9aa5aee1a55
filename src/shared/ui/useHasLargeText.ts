import { useWindowDimensions } from "react-native";

const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** True when text is so enlarged, for this phone's width, that it needs a whole line to itself. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
