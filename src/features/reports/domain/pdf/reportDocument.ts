import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { Supplement } from "@/features/foods/domain/types";
import type { JournalSummary } from "@/features/journal/domain/journalSummary";
import type { Schemas } from "@/shared/api/types";
import { formatFullDate, toIsoDate } from "@/shared/format/dates";

import { buildFoodsSection, buildSupplementsSection } from "./foodSections";
import type { PdfSection } from "./pdfSection";
import {
  buildJournalSection,
  buildPersonSection,
  buildQuestionnaireSection,
} from "./personSections";
import {
  buildLimitsSection,
  buildScoresSection,
  buildSimilarProfilesSection,
} from "./resultSections";
import type { Report } from "../report";

/** Beside the report, a source is undefined if it is neither cached nor reachable. */
export interface ReportSources {
  report: Report;
  previousReport?: Report;
  profile?: Schemas["Profile"];
  questionnaire?: Schemas["KitQuestionnaire"];
  guide?: FoodGuide;
  supplements?: Supplement[];
  /** Null if the journal is empty or the user leaves it out. */
  journalSummary?: JournalSummary | null;
}

export interface ReportDocument {
  fileName: string;
  title: string;
  /** Identifies the report on every page. */
  subtitle: string;
  sections: PdfSection[];
}

export function buildReportDocument(sources: ReportSources): ReportDocument {
  const { report, previousReport, profile, questionnaire, guide, supplements, journalSummary } =
    sources;
  return {
    fileName: `Innerleaf report ${toIsoDate(new Date(report.issuedAt))}.pdf`,
    title: "Innerleaf gut microbiome report",
    subtitle: `Kit ${report.kitCode} · ${formatFullDate(report.issuedAt)}`,
    sections: [
      buildPersonSection(report, profile),
      buildQuestionnaireSection(questionnaire),
      buildScoresSection(report, previousReport),
      buildLimitsSection(),
      ...(journalSummary ? [buildJournalSection(journalSummary)] : []),
      buildSimilarProfilesSection(report),
      buildFoodsSection(guide),
      buildSupplementsSection(supplements, guide),
    ],
  };
}
