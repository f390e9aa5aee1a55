import { getScore, type Report, type Score } from "./report";
import { SCORE_DEFINITIONS, SCORE_KEYS, SCORE_TOPICS } from "./scoreDefinitions";

export interface ScoreSection {
  title: string;
  scores: Score[];
}

/** Each score in points, once: the low band first, then the others by topic. */
export function buildScoreSections(report: Report): ScoreSection[] {
  const scores = SCORE_KEYS.map((key) => getScore(report, key)).filter(
    ({ unit }) => unit === "points",
  );
  const otherScores = scores.filter(({ band }) => band !== "low");
  return [
    { title: "Focus on these", scores: scores.filter(({ band }) => band === "low") },
    ...SCORE_TOPICS.map((topic) => ({
      title: topic,
      scores: otherScores.filter(({ key }) => SCORE_DEFINITIONS[key].topic === topic),
    })),
  ].filter((section) => section.scores.length > 0);
}
