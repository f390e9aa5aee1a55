import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { Kit } from "@/features/kits/domain/kit";
import { KitCard } from "@/features/kits/ui/components/KitCard";

import { ReportReadyCard } from "./ReportReadyCard";

const SCROLL_EVENT_INTERVAL_MS = 50;

export function KitCarousel({ kits }: { kits: Kit[] }): ReactNode {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View className="-mx-5 gap-3">
      <ScrollView
        horizontal
        pagingEnabled
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {kits.map((kit) => (
          <View key={kit.code} className="grow px-5" style={{ width }}>
            {kit.status === "report_ready" ? <ReportReadyCard kit={kit} /> : <KitCard kit={kit} />}
          </View>
        ))}
      </ScrollView>
      {kits.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={`Kit ${pageIndex + 1} of ${kits.length}`}
          className="-mb-2 flex-row flex-wrap justify-center gap-1.5 px-5"
        >
          {kits.map((kit, index) => (
            <View
              key={kit.code}
              className={`h-2 rounded-full ${index === pageIndex ? "w-5 bg-white" : "w-2 bg-white/50"}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
