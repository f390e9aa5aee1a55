import type { ReactNode } from "react";
import { View } from "react-native";

import { useUpdateProfile } from "@/features/account/application/profileQueries";
import { PushPermissionNotice } from "@/features/notifications/ui/components/PushPermissionNotice";
import { getErrorMessage } from "@/shared/api/errorMessages";
import { Row } from "@/shared/ui/Row";
import { Switch } from "@/shared/ui/Switch";
import { showToast } from "@/shared/ui/toastStore";

import { RowIcon } from "./RowIcon";

const TITLE = "Notifications";

export function NotificationRow({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { mutate, isPending, variables } = useUpdateProfile();

  function saveSetting(notifyResults: boolean): void {
    if (isPending) return;
    mutate(
      { notifyResults },
      { onError: (error) => showToast({ message: `Not saved. ${getErrorMessage(error)}` }) },
    );
  }

  return (
    <View>
      <Row
        title={TITLE}
        subtitle="When a report is ready"
        leading={<RowIcon name="notifications-outline" />}
        trailing={
          <Switch
            label={TITLE}
            isOn={isPending ? Boolean(variables.notifyResults) : isEnabled}
            onChange={saveSetting}
          />
        }
      />
      {isEnabled && <PushPermissionNotice />}
    </View>
  );
}
