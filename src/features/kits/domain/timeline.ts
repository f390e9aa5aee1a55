import { formatDate } from "@/shared/format/dates";

import { getExpectedDate, isOverdue } from "./expectedDate";
import { hasReachedStatus, type Kit, type KitStatus } from "./kit";

export type StageState = "done" | "current" | "upcoming" | "failed";

export interface Stage {
  status: KitStatus;
  title: string;
  state: StageState;
  detail?: string;
}

function selectState(isDone: boolean, isCurrent: boolean): StageState {
  if (isDone) return "done";
  return isCurrent ? "current" : "upcoming";
}

function describeExpectedDate(kit: Kit, today: string): string | undefined {
  if (!hasReachedStatus(kit, "sent")) return "About four weeks after you send it";
  const expectedDate = getExpectedDate(kit);
  if (expectedDate === null) return undefined;
  return `${isOverdue(kit, today) ? "Was expected" : "Expected"} ${formatDate(expectedDate)}`;
}

export function buildTimeline(kit: Kit, today: string): Stage[] {
  const { status, sentOn, receivedOn } = kit;
  const linked: Stage = {
    status: "linked",
    title: "Kit linked",
    state: "done",
    detail: formatDate(kit.linkedAt),
  };
  // It stays open until it is submitted, even if the lab already has the kit.
  const questionnaire: Stage = {
    status: "questionnaire_done",
    title: "Questionnaire",
    state: kit.questionnaireSubmitted ? "done" : "current",
  };
  const sent: Stage = {
    status: "sent",
    title: "Sent to the lab",
    state: selectState(hasReachedStatus(kit, "sent"), status === "questionnaire_done"),
    detail: sentOn ? formatDate(sentOn) : undefined,
  };
  const received: Stage = {
    status: "received",
    title: "Received at the lab",
    state: selectState(hasReachedStatus(kit, "received"), false),
    detail: receivedOn ? formatDate(receivedOn) : undefined,
  };

  if (status === "failed") {
    const failed: Stage = { status, title: "Analysis failed", state: "failed" };
    // A kit that is lost in the post fails without being received.
    return [linked, questionnaire, sent, ...(receivedOn ? [received] : []), failed];
  }
  const analysing: Stage = {
    status: "analysing",
    title: "Analysing",
    state: selectState(status === "report_ready", status === "analysing"),
  };
  const reportReady: Stage = {
    status: "report_ready",
    title: "Report ready",
    state: selectState(status === "report_ready", false),
    detail: describeExpectedDate(kit, today),
  };
  return [linked, questionnaire, sent, received, analysing, reportReady];
}
