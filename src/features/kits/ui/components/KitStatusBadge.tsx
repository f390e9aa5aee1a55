import type { ReactNode } from "react";

import type { Tone } from "@/shared/theme/theme";
import { Badge } from "@/shared/ui/Badge";

import { type KitStatus, STATUS_LABELS } from "../../domain/kit";

const STATUS_TONES: Partial<Record<KitStatus, Tone>> = { failed: "low", report_ready: "good" };

export function KitStatusBadge({ status }: { status: KitStatus }): ReactNode {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status] ?? "accent"} />;
}
