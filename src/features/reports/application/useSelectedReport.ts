import { useEffect, useState } from "react";

import { combineLoadables, type Loadable } from "@/shared/api/loadable";

import { useReports } from "./reportQueries";
import { findPreviousReport, type Report } from "../domain/report";

export interface ReportSelection {
  report: Report;
  previousReport: Report | undefined;
  /** Newest first. */
  reports: Report[];
  /** The requested report was not found, so `report` is the newest. */
  isFallback: boolean;
}

function selectReport(reports: Report[], reportId: string | undefined): ReportSelection | null {
  const report = reports.find(({ id }) => id === reportId) ?? reports[0];
  if (!report) return null;
  const isFallback = reportId !== undefined && report.id !== reportId;
  return { report, previousReport: findPreviousReport(reports, report), reports, isFallback };
}

/**
 * The report with `reportId` or else the newest; null for a user without a report. A notification
 * can name a report that the cached list lacks, so an unknown id stays loading until a refetch ends.
 */
export function useSelectedReport(reportId: string | undefined): Loadable<ReportSelection | null> {
  const query = useReports();
  const { data: reports, refetch } = query;
  const [refetchedId, setRefetchedId] = useState<string>();
  const needsRefetch =
    reportId !== undefined &&
    reportId !== refetchedId &&
    reports?.every(({ id }) => id !== reportId);

  useEffect(() => {
    if (needsRefetch) void refetch().then(() => setRefetchedId(reportId));
  }, [needsRefetch, refetch, reportId]);

  const selection = reports && !needsRefetch ? selectReport(reports, reportId) : undefined;
  return combineLoadables(selection, [query]);
}
