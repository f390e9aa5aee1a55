import { type ReactNode, useState } from "react";

import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import type { WebsitePage } from "@/shared/services/config";
import { useOpenWebsite } from "@/shared/services/useOpenWebsite";
import { Banner } from "@/shared/ui/Banner";
import { RowCard } from "@/shared/ui/Card";
import { Icon, type IconName } from "@/shared/ui/Icon";
import { Row } from "@/shared/ui/Row";
import { Sheet } from "@/shared/ui/Sheet";
import { Text } from "@/shared/ui/Text";

import { RowIcon } from "./RowIcon";

const LINKS: { page: WebsitePage; title: string; icon: IconName }[] = [
  { page: "privacy", title: "Privacy", icon: "shield-checkmark-outline" },
  { page: "support", title: "Support", icon: "help-buoy-outline" },
  { page: "licences", title: "Licences", icon: "document-text-outline" },
];

export function AboutCard(): ReactNode {
  const openWebsite = useOpenWebsite();
  const [isAdvisoryOpen, setIsAdvisoryOpen] = useState(false);
  return (
    <>
      <RowCard>
        <Row
          title="Health advisory"
          leading={<RowIcon name="medkit-outline" />}
          onPress={() => setIsAdvisoryOpen(true)}
        />
        {LINKS.map(({ page, title, icon }) => (
          <Row
            key={page}
            title={title}
            leading={<RowIcon name={icon} />}
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => openWebsite(page)}
          />
        ))}
      </RowCard>
      {isAdvisoryOpen && (
        <Sheet title="Health advisory" onClose={() => setIsAdvisoryOpen(false)}>
          <Banner message={HEALTH_ADVISORY} />
          <Text color="textMuted">
            The evidence for microbiome tests is limited, and results vary between samples. If you
            have an allergy, always check the label.
          </Text>
        </Sheet>
      )}
    </>
  );
}
