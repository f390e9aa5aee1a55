import chartIllustration from "@lobehub/fluent-emoji-3d/assets/1f4c8.webp";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";

import { formatDate, formatFullDate } from "@/shared/format/dates";
import { Banner } from "@/shared/ui/Banner";
import { RowCard } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Row } from "@/shared/ui/Row";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { Text } from "@/shared/ui/Text";

import { ScoreCard } from "./ScoreCard";
import { SimilarProfiles } from "./SimilarProfiles";
import { TitledCard } from "./TitledCard";
import type { ReportSelection } from "../../application/useSelectedReport";
import { EVIDENCE_LIMITS } from "../../domain/reportNotices";
import { buildScoreSections } from "../../domain/scoreSections";

export function ReportContent({
  report,
  previousReport,
  reports,
  isFallback,
}: ReportSelection): ReactNode {
  return (
    <>
      {isFallback && (
        <Banner
          message="We couldn’t load that report, so this is the newest one we have."
          isAlert
        />
      )}
      {report !== reports[0] && (
        <Banner message="This is an earlier report. Your food guide and recipes follow the newest one." />
      )}
      {previousReport && (
        <RowCard>
          <Row
            title="What changed"
            subtitle={`Since ${formatDate(previousReport.issuedAt)}`}
            leading={<IllustrationTile source={chartIllustration} size={44} />}
            onPress={() => router.push({ pathname: "/changes", params: { reportId: report.id } })}
          />
        </RowCard>
      )}
      {buildScoreSections(report).map(({ title, scores }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          {scores.map((score) => (
            <ScoreCard key={score.key} score={score} report={report} />
          ))}
        </Fragment>
      ))}
      <SimilarProfiles report={report} />
      <TitledCard title="The limits of this test">
        {EVIDENCE_LIMITS.map((limit) => (
          <Text key={limit} color="textMuted">
            {limit}
          </Text>
        ))}
      </TitledCard>
      <Text variant="caption" color="textMuted" className="text-center">
        Kit {report.kitCode}, collected {formatFullDate(report.collectedOn)}
        {"\n"}Lab model {report.modelVersion}
      </Text>
    </>
  );
}
