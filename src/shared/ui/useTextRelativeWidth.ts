import { useWindowDimensions } from "react-native";

/** The window's width divided by the text scale, so that larger text gives a smaller result. */
export function useTextRelativeWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
