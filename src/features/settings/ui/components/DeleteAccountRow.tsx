import { type ReactNode, useState } from "react";

import { Row } from "@/shared/ui/Row";

import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { RowIcon } from "./RowIcon";

export function DeleteAccountRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        title="Delete account"
        titleColor="low"
        leading={<RowIcon name="trash-outline" tone="low" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
