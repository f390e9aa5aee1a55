import type { Schemas } from "@/shared/api/types";

export type Kit = Schemas["LinkedKit"];
export type KitStatus = Schemas["KitStatus"];

/** As on the server: a report can follow a failure, when the lab reruns the sample. */
const STATUS_ORDER: KitStatus[] = [
  "linked",
  "questionnaire_done",
  "sent",
  "received",
  "analysing",
  "failed",
  "report_ready",
];

export const MAX_SAMPLE_AGE_DAYS = 14;

export const STATUS_LABELS: Record<KitStatus, string> = {
  linked: "Linked",
  questionnaire_done: "Ready to send",
  sent: "Sent",
  received: "At the lab",
  analysing: "Analysing",
  failed: "Failed",
  report_ready: "Report ready",
};

export function hasReachedStatus(kit: Kit, status: KitStatus): boolean {
  return STATUS_ORDER.indexOf(kit.status) >= STATUS_ORDER.indexOf(status);
}
