import type { ReactNode } from "react";

import { Ring } from "@/shared/ui/Ring";

import { WEEKLY_PLANT_TARGET } from "../../domain/plantEntry";

export function PlantRing({ plantCount, size }: { plantCount: number; size?: number }): ReactNode {
  const label =
    plantCount > WEEKLY_PLANT_TARGET
      ? `${plantCount} plants`
      : `${plantCount} of ${WEEKLY_PLANT_TARGET} plants`;
  return (
    <Ring
      fraction={Math.min(plantCount / WEEKLY_PLANT_TARGET, 1)}
      value={String(plantCount)}
      label={label}
      tone="good"
      size={size}
    />
  );
}
