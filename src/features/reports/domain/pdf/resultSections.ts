import { formatFullDate } from "@/shared/format/dates";

import { buildNoteSection, type PdfSection } from "./pdfSection";
import { getScore, type Report, type ScoreKey, sortSimilarProfiles } from "../report";
import {
  COELIAC_NOTICE,
  describeModelChange,
  EVIDENCE_LIMITS,
  SIMILARITY_NOTICE,
} from "../reportNotices";
import { compareScore, SMALL_CHANGE_NOTICE } from "../scoreChanges";
import { SCORE_DEFINITIONS, SCORE_KEYS } from "../scoreDefinitions";
import { formatScore, getBandLabel, getDirectionText } from "../scoreDisplay";

const SCORE_COLUMNS = [
  { title: "Score", widthPct: 25 },
  { title: "Result", widthPct: 11 },
  { title: "Band", widthPct: 14 },
  { title: "Direction", widthPct: 31 },
];
const CHANGE_COLUMN = { title: "Change", widthPct: 19 };

function formatChange(key: ScoreKey, previousReport: Report, report: Report): string {
  const { previousValue, trend, description } = compareScore(key, previousReport, report);
  // Microbiome Age can move far and keep its distance from the age, so it needs its description.
  const isSimilar = trend === "same" && key !== "microbiome_age";
  return `Was ${previousValue}, ${isSimilar ? "similar" : description.toLowerCase()}`;
}

function describeComparison(previousReport: Report, report: Report): string {
  const sentences = [
    `Change is since the report of ${formatFullDate(previousReport.issuedAt)}.`,
    SMALL_CHANGE_NOTICE,
  ];
  if (previousReport.modelVersion !== report.modelVersion) {
    sentences.push(describeModelChange(previousReport.modelVersion, report.modelVersion));
  }
  return sentences.join(" ");
}

export function buildScoresSection(report: Report, previousReport: Report | undefined): PdfSection {
  const comparison = previousReport
    ? describeComparison(previousReport, report)
    : "This is the first report.";
  return {
    title: "Scores",
    note: `The bands are good, moderate and low; scores in the low band are in bold. ${comparison}`,
    columns: previousReport ? [...SCORE_COLUMNS, CHANGE_COLUMN] : SCORE_COLUMNS,
    rows: SCORE_KEYS.map((key) => {
      const score = getScore(report, key);
      const cells = [
        SCORE_DEFINITIONS[key].name,
        formatScore(score, report.ageAtSampling),
        getBandLabel(score),
        getDirectionText(key),
        ...(previousReport ? [formatChange(key, previousReport, report)] : []),
      ];
      return { cells, isBold: score.band === "low" };
    }),
  };
}

export function buildLimitsSection(): PdfSection {
  return buildNoteSection(
    "The limits of this test",
    [...EVIDENCE_LIMITS, COELIAC_NOTICE].join(" "),
  );
}

export function buildSimilarProfilesSection(report: Report): PdfSection {
  const title = "Similar Profiles";
  if (report.similarProfiles.length === 0) return buildNoteSection(title, "The lab lists none.");
  return {
    title,
    note: SIMILARITY_NOTICE,
    columns: [
      { title: "Condition", widthPct: 80 },
      { title: "Similarity", widthPct: 20 },
    ],
    rows: sortSimilarProfiles(report).map(({ condition, similarityPct }) => ({
      cells: [condition, `${similarityPct}%`],
    })),
  };
}
