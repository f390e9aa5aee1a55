import type { ReactNode } from "react";

import { Ring } from "@/shared/ui/Ring";

import { WEEKLY_PLANT_TARGET } from "../../domain/plantEntry";

export function PlantRing({ plantCount, size }: { plantCount: number; size?: number }): ReactNode {
  return (
    <Ring
      fraction={Math.min(plantCount / WEEKLY_PLANT_TARGET, 1)}
      value={String(plantCount)}
      label={`${plantCount} of ${WEEKLY_PLANT_TARGET} plants`}
      tone="good"
      size={size}
    />
  );
}
