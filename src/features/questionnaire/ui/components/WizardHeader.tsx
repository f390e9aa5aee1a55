import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon, type IconName } from "@/shared/ui/Icon";
import { IconButton } from "@/shared/ui/IconButton";
import { ProgressBar } from "@/shared/ui/ProgressBar";
import { Text } from "@/shared/ui/Text";

import { REVIEW_INDEX, STEPS } from "../../domain/steps";

export type DraftStatus = "empty" | "saved" | "savedOnDevice" | "notSaved";

const DRAFT_STATUSES: Record<DraftStatus, { label: string; icon: IconName }> = {
  empty: { label: "Saves as you go", icon: "create-outline" },
  saved: { label: "Draft saved", icon: "checkmark" },
  savedOnDevice: { label: "Saved on this phone", icon: "cloud-offline-outline" },
  notSaved: { label: "Not saved on this phone", icon: "alert-circle-outline" },
};

interface WizardHeaderProps {
  stepIndex: number;
  draftStatus: DraftStatus;
  onClose: () => void;
}

export function WizardHeader({ stepIndex, draftStatus, onClose }: WizardHeaderProps): ReactNode {
  const step = STEPS[stepIndex];
  const title = step ? `Step ${stepIndex + 1} of ${STEPS.length} · ${step.section}` : "Review";
  const { label, icon } = DRAFT_STATUSES[draftStatus];

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="subheading" color="onHeader" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={14} color="onHeader" />
            <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
        </View>
        <IconButton icon="close" label="Finish later" variant="header" onPress={onClose} />
      </View>
      <ProgressBar
        fraction={(stepIndex + 1) / (REVIEW_INDEX + 1)}
        label="Questionnaire progress"
        color="onHeader"
        trackClass="bg-white/30"
      />
    </>
  );
}
