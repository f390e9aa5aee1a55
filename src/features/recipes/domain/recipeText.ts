import { formatCount } from "@/shared/format/text";

import type { RecipeSummary } from "./recipe";

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** "35 min", "1 hr 30 min" or "2 days 4 hr". From one day up, it rounds to whole hours. */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < MINUTES_PER_HOUR) return `${totalMinutes} min`;

  if (totalMinutes < MINUTES_PER_HOUR * HOURS_PER_DAY) {
    const hours = `${Math.floor(totalMinutes / MINUTES_PER_HOUR)} hr`;
    const minuteCount = totalMinutes % MINUTES_PER_HOUR;
    return minuteCount === 0 ? hours : `${hours} ${minuteCount} min`;
  }

  const totalHours = Math.round(totalMinutes / MINUTES_PER_HOUR);
  const days = formatCount(Math.floor(totalHours / HOURS_PER_DAY), "day");
  const hourCount = totalHours % HOURS_PER_DAY;
  return hourCount === 0 ? days : `${days} ${hourCount} hr`;
}

/** "Indian · 35 min". It omits what the recipe lacks, so it can be empty. */
export function formatCuisineAndDuration({ cuisine, totalMinutes }: RecipeSummary): string {
  return [cuisine[0], totalMinutes && formatDuration(totalMinutes)].filter(Boolean).join(" · ");
}

/** "CC BY-SA 4.0" for a Creative Commons URL. Any other URL loses its scheme; a name is kept. */
export function formatLicence(licence: string): string {
  const [, terms, version] =
    /creativecommons\.org\/licenses\/([a-z-]+)\/([\d.]+)/.exec(licence) ?? [];
  if (terms) return `CC ${terms.toUpperCase()} ${version}`;
  return licence.replace(/^https?:\/\/|\/$/g, "");
}
