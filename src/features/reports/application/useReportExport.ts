import { useMutation } from "@tanstack/react-query";

import { useProfile } from "@/features/account/application/profileQueries";
import { useSupplements } from "@/features/foods/application/foodQueries";
import { useFoodGuide } from "@/features/foods/application/useFoodGuide";
import { useJournalSummary } from "@/features/journal/application/journalQueries";
import { useQuestionnaire } from "@/features/questionnaire/application/questionnaireQueries";
import { useServices } from "@/shared/services/services";

import { buildReportDocument } from "../domain/pdf/reportDocument";
import type { Report } from "../domain/report";
import { renderPdfHtml } from "../infrastructure/renderPdfHtml";

interface ExportOptions {
  includeJournal: boolean;
  onSheetClosed?: () => void;
}

export interface ReportExport {
  /** A source of the PDF is still loading, or the PDF is being built. */
  isBusy: boolean;
  hasJournal: boolean;
  exportPdf(options: ExportOptions): Promise<void>;
}

/** Loads the PDF's sources as soon as a report is shown, so that they are cached for offline use. */
export function useReportExport(report: Report, previousReport: Report | undefined): ReportExport {
  const { pdfExporter } = useServices();
  const profile = useProfile();
  const questionnaire = useQuestionnaire(report.kitCode);
  const guide = useFoodGuide(report.id);
  const supplements = useSupplements(report.id);
  const journalSummary = useJournalSummary();

  const { mutateAsync, isPending } = useMutation({
    async mutationFn({ includeJournal, onSheetClosed }: ExportOptions) {
      const reportDocument = buildReportDocument({
        report,
        previousReport,
        profile: profile.data,
        questionnaire: questionnaire.data,
        guide: guide.data,
        supplements: supplements.data,
        journalSummary: includeJournal ? journalSummary.data : null,
      });
      await pdfExporter.sharePdf(
        { name: reportDocument.fileName, html: renderPdfHtml(reportDocument) },
        onSheetClosed,
      );
    },
  });

  const isLoading = [profile, questionnaire, guide, supplements, journalSummary].some(
    ({ data, error }) => data === undefined && !error,
  );
  return {
    isBusy: isLoading || isPending,
    hasJournal: Boolean(journalSummary.data),
    exportPdf: mutateAsync,
  };
}
