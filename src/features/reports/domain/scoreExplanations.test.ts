import { SCORE_KEYS } from "./scoreDefinitions";
import { SCORE_EXPLANATIONS } from "./scoreExplanations";

test.each(SCORE_KEYS)("the explanation of %s gives no dose and calls nothing safe", (key) => {
  const text = Object.values(SCORE_EXPLANATIONS[key]).join(" ");

  expect(text).not.toMatch(/\d|\bsafe|\bcure|\bcapsule/i);
});

test.each(SCORE_KEYS)("the advice for %s suggests no allergen", (key) => {
  expect(SCORE_EXPLANATIONS[key].advice).not.toMatch(
    /\b(nuts?|peanuts?|sesame|soya?|eggs?|fish|wheat|yoghurt|celery)\b/i,
  );
});
