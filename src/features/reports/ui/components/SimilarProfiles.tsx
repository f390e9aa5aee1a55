import type { ReactNode } from "react";
import { View } from "react-native";

import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import { Banner } from "@/shared/ui/Banner";
import { Card } from "@/shared/ui/Card";
import { ProgressBar } from "@/shared/ui/ProgressBar";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { Text } from "@/shared/ui/Text";

import { type Report, sortSimilarProfiles } from "../../domain/report";
import { SIMILARITY_NOTICE } from "../../domain/reportNotices";

export function SimilarProfiles({ report }: { report: Report }): ReactNode {
  const profiles = sortSimilarProfiles(report);
  return (
    <>
      <SectionHeading title="Similar Profiles" />
      <Card className="gap-4">
        <Text color="textMuted">
          {profiles.length > 0
            ? SIMILARITY_NOTICE
            : "The lab lists no similar profiles for this sample. That does not rule out any condition."}
        </Text>
        {profiles.map(({ condition, similarityPct }, index) => (
          <View key={index} className="gap-1.5">
            <View className="flex-row flex-wrap gap-x-3">
              <Text weight="medium" className="grow basis-36">
                {condition}
              </Text>
              <Text color="textMuted">{similarityPct}% similar</Text>
            </View>
            <ProgressBar
              color="outline"
              fraction={similarityPct / 100}
              label={`Similarity to ${condition}`}
            />
          </View>
        ))}
        <Banner icon="medkit-outline" message={HEALTH_ADVISORY} />
      </Card>
    </>
  );
}
