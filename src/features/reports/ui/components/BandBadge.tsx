import type { ReactNode } from "react";

import { Badge } from "@/shared/ui/Badge";

import type { Score } from "../../domain/report";
import { getBandLabel } from "../../domain/scoreDisplay";

export function BandBadge({ score }: { score: Score }): ReactNode {
  return <Badge label={getBandLabel(score)} tone={score.band} />;
}
