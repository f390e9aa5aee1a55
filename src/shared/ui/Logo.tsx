import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { LOGO } from "@/shared/theme/logo";
import { lightPalette } from "@/shared/theme/theme";

/** For a white ground, in both colour schemes. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO.leafPath} fill={lightPalette.primary} />
      <Path
        d={LOGO.midribPath}
        fill="none"
        stroke={lightPalette.onPrimary}
        strokeWidth={LOGO.midribWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
