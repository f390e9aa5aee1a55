import { useTextRelativeWidth } from "./useTextRelativeWidth";

const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** True when text is so enlarged, for this phone's width, that it needs a whole line to itself. */
export function useHasLargeText(): boolean {
  return useTextRelativeWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
