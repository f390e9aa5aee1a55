import type { ReactNode } from "react";

import { useOpenWebsite } from "@/shared/services/useOpenWebsite";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";
import { useToday } from "@/shared/useToday";

import { isOverdue } from "../../domain/expectedDate";
import type { Kit } from "../../domain/kit";

/** Explains a failure or a delay, and offers support. */
export function KitProblemNotice({ kit }: { kit: Kit }): ReactNode {
  const today = useToday();
  const openWebsite = useOpenWebsite();
  const contactSupport = (): void => openWebsite("support");

  if (kit.status === "failed") {
    return (
      <Card className="gap-2">
        <Text variant="heading" role="heading">
          We couldn’t analyse your sample
        </Text>
        {kit.failureReason ? (
          <Banner tone="low" icon="alert-circle-outline" message={kit.failureReason} />
        ) : null}
        <Text color="textMuted">
          Please contact support through our website, and give them your kit code.
        </Text>
        <Button label="Contact support" icon="open-outline" onPress={contactSupport} />
      </Card>
    );
  }
  if (!isOverdue(kit, today)) return null;
  return (
    <Banner
      tone="moderate"
      icon="time-outline"
      message="Taking longer than usual. Support can check on your sample."
      action={{ label: "Contact", onPress: contactSupport }}
    />
  );
}
