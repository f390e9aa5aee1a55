import { useTextRelativeWidth } from "./useTextRelativeWidth";

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrow(): boolean {
  return useTextRelativeWidth() < MIN_REGULAR_WIDTH;
}
