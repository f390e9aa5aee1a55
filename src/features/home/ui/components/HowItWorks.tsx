import memoIllustration from "@lobehub/fluent-emoji-3d/assets/1f4dd.webp";
import parcelIllustration from "@lobehub/fluent-emoji-3d/assets/1f4e6.webp";
import saladIllustration from "@lobehub/fluent-emoji-3d/assets/1f957.webp";
import type { ReactNode } from "react";

import { RowCard } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Row } from "@/shared/ui/Row";
import { SectionHeading } from "@/shared/ui/SectionHeading";

const STEPS = [
  { title: "Link and answer", subtitle: "A few questions about you", source: memoIllustration },
  { title: "Post your sample", subtitle: "Collected at home", source: parcelIllustration },
  { title: "Get your guide", subtitle: "In about four weeks", source: saladIllustration },
];

export function HowItWorks(): ReactNode {
  return (
    <>
      <SectionHeading title="How it works" />
      <RowCard>
        {STEPS.map(({ title, subtitle, source }) => (
          <Row
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IllustrationTile source={source} />}
          />
        ))}
      </RowCard>
    </>
  );
}
