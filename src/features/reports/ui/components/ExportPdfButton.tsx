import { type ReactNode, useState } from "react";

import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { OptionCard } from "@/shared/ui/OptionCard";
import { Sheet } from "@/shared/ui/Sheet";
import { Text } from "@/shared/ui/Text";
import { showToast } from "@/shared/ui/toastStore";

import { type ReportExport, useReportExport } from "../../application/useReportExport";
import type { ReportSelection } from "../../application/useSelectedReport";

const FAILURE_MESSAGE =
  "We couldn’t create the PDF. Check that your phone has free space, then try again.";

/** Stays open under the share sheet, which iOS cannot present while a modal closes. */
function ExportOptionsSheet({
  exportPdf,
  isBusy,
  onClose,
}: ReportExport & { onClose: () => void }): ReactNode {
  const [includeJournal, setIncludeJournal] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Sheet title="PDF for your doctor" onClose={onClose}>
      <Text color="textMuted">
        It holds your scores, questionnaire answers, leading foods and supplements. It is made on
        your phone, and only you choose where it goes.
      </Text>
      <OptionCard
        role="checkbox"
        label="Include my journal"
        description="A summary of your check-ins and plants"
        isSelected={includeJournal}
        onPress={() => setIncludeJournal(!includeJournal)}
      />
      {hasFailed && (
        <Banner tone="low" icon="alert-circle-outline" message={FAILURE_MESSAGE} isAlert />
      )}
      <Button
        label="Share PDF"
        icon="share-outline"
        isBusy={isBusy}
        onPress={() =>
          exportPdf({ includeJournal, onSheetClosed: onClose }).catch(() => setHasFailed(true))
        }
      />
    </Sheet>
  );
}

/** Opens the share sheet at once, unless there is a journal that the user may leave out. */
export function ExportPdfButton({ report, previousReport }: ReportSelection): ReactNode {
  const reportExport = useReportExport(report, previousReport);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startExport(): void {
    if (reportExport.hasJournal) {
      setIsSheetOpen(true);
    } else {
      reportExport
        .exportPdf({ includeJournal: false })
        .catch(() => showToast({ message: FAILURE_MESSAGE }));
    }
  }

  return (
    <>
      <Button
        label="Export PDF"
        icon="share-outline"
        variant="header"
        isCompact
        isBusy={reportExport.isBusy}
        onPress={startExport}
        className="max-w-[48%]"
      />
      {isSheetOpen && (
        <ExportOptionsSheet {...reportExport} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
