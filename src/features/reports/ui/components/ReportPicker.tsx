import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Pressable } from "react-native";

import { formatFullDate } from "@/shared/format/dates";
import { Icon } from "@/shared/ui/Icon";
import { OptionSheet } from "@/shared/ui/OptionSheet";
import { Text } from "@/shared/ui/Text";

import type { ReportSelection } from "../../application/useSelectedReport";

/** The report's date. With two or more reports it opens a list of them. */
export function ReportPicker({ report, reports }: ReportSelection): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const date = formatFullDate(report.issuedAt);
  const dateText = (
    <Text color="onHeader" maxFontSizeMultiplier={1.4} className="shrink">
      {date}
    </Text>
  );
  if (reports.length < 2) return dateText;

  // The newest is selected by omitting the id, so that the tab follows a report that arrives later.
  const selectReport = (reportId: string): void =>
    router.setParams({ reportId: reportId === reports[0]?.id ? undefined : reportId });
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${date}, choose another report`}
        onPress={() => setIsOpen(true)}
        className="-my-3 max-w-full flex-row items-center gap-1 self-start py-3 active:opacity-60"
      >
        {dateText}
        <Icon name="chevron-down" size={16} color="onHeader" />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title="Your reports"
          options={reports.map(({ id, issuedAt, kitCode }, index) => ({
            value: id,
            label: formatFullDate(issuedAt),
            description: index === 0 ? `Newest · Kit ${kitCode}` : `Kit ${kitCode}`,
          }))}
          value={report.id}
          onChange={selectReport}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
