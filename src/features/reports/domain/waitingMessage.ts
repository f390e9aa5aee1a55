import { getExpectedDate, isOverdue } from "@/features/kits/domain/expectedDate";
import type { Kit } from "@/features/kits/domain/kit";
import { formatDate } from "@/shared/format/dates";

const USUAL_WAIT_MESSAGE = "Your report is ready about four weeks after you send your sample.";

function describeSentKit(kit: Kit, expectedDate: string, today: string): string {
  if (isOverdue(kit, today)) {
    return `We expected your report around ${formatDate(expectedDate)}. It is taking longer than usual.`;
  }
  const location =
    kit.status === "sent" ? "Your sample is on its way." : "The lab has your sample.";
  return `${location} We expect your report around ${formatDate(expectedDate)}.`;
}

/** What a user without a report is waiting for, going by the kit that is due first. */
export function getWaitingMessage(kits: readonly Kit[], today: string): string {
  const [nextResult] = kits
    .flatMap((kit) => {
      const expectedDate = getExpectedDate(kit);
      return expectedDate === null ? [] : { kit, expectedDate };
    })
    .sort((a, b) => a.expectedDate.localeCompare(b.expectedDate));
  if (nextResult) return describeSentKit(nextResult.kit, nextResult.expectedDate, today);
  if (kits.length > 0 && kits.every(({ status }) => status === "failed")) {
    return "The lab couldn’t analyse your sample. Open your kit on Home to see what to do next.";
  }
  return USUAL_WAIT_MESSAGE;
}
