import { router } from "expo-router";

import type { ScoreKey } from "../domain/report";

export function openScoreDetail(key: ScoreKey, reportId: string): void {
  router.push({ pathname: "/scores/[key]", params: { key, reportId } });
}
