import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { usePalette } from "@/shared/theme/theme";

import type { CheckIn } from "../../domain/checkIn";

const BRISTOL_SHAPES: Record<number, ReactNode> = {
  1: (
    <>
      <Circle cx={10} cy={22} r={4.5} />
      <Circle cx={20} cy={12} r={5} />
      <Circle cx={27} cy={24} r={4.5} />
      <Circle cx={37} cy={13} r={4} />
      <Circle cx={45} cy={22} r={5} />
    </>
  ),
  2: (
    <>
      <Circle cx={10} cy={19} r={6} />
      <Circle cx={17} cy={14} r={6} />
      <Circle cx={20} cy={22} r={6} />
      <Circle cx={28} cy={14} r={6.5} />
      <Circle cx={31} cy={22} r={6} />
      <Circle cx={39} cy={15} r={6} />
      <Circle cx={40} cy={21} r={5.5} />
      <Circle cx={47} cy={18} r={5} />
    </>
  ),
  3: (
    <Path d="M11 11h5l1 5 1.5-2 1-3h11l-1 6 2.5-3 1.5-3H45a7.5 7.5 0 0 1 0 15h-4l-1.5-6-1 3-1 3H25l.5-5-2.5 2.5L22 26H11a7.5 7.5 0 0 1 0-15z" />
  ),
  4: (
    <Path d="M6 18c7-9 15-9 23-4 6 4 10 3 15-2 5-4 11 2 7 7-8 9-17 10-26 5-5-3-8-3-12 1-5 4-11-2-7-7z" />
  ),
  5: (
    <>
      <Ellipse cx={13} cy={22} rx={9} ry={6} />
      <Ellipse cx={28} cy={11} rx={9} ry={5.5} />
      <Ellipse cx={42} cy={23} rx={10} ry={6.5} />
    </>
  ),
  6: (
    <>
      <Path d="M7 22l4-3-1-5 6 1 2-6 5 3 5-5 3 5 6-2 1 5 6 1-3 4 4 4-6 1-2 5-5-3-5 4-4-4-6 2-2-4z" />
      <Path d="M47 10l4-1 1 4-4 1zM4 10l4-2 1 4-4 1zM47 27l4-2 1 4-3 1z" />
    </>
  ),
  7: (
    <>
      <Path d="M4 24c0-4 6-3 10-5 5-3 9 0 14-1 6-1 9-2 12 1 3 2 12 1 12 5s-8 3-12 5c-5 2-9-1-14 0-6 1-9 1-12-1s-10 0-10-4z" />
      <Path d="M22 4c2 3 3 4.5 3 6a3 3 0 0 1-6 0c0-1.5 1-3 3-6zM34 7c1.5 2 2 3 2 4.5a2 2 0 0 1-4 0c0-1.5.5-2.5 2-4.5z" />
    </>
  ),
};

/** A schematic drawing of a Bristol type, or a dash for no stool. The text beside it names it. */
export function StoolShape({ stoolType }: Pick<CheckIn, "stoolType">): ReactNode {
  const { stool, outline } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={50} height={32} viewBox="0 0 56 36">
        {stoolType === null ? (
          <Path d="M19 18h18" stroke={outline} strokeWidth={3} strokeLinecap="round" />
        ) : (
          <G fill={stool}>{BRISTOL_SHAPES[stoolType]}</G>
        )}
      </Svg>
    </View>
  );
}
