export const EVIDENCE_LIMITS = [
  "The evidence for gut microbiome tests is limited, and there is no agreed definition of a healthy microbiome.",
  "Results vary between samples, even from the same person in the same week, and between labs.",
  "The scores are estimates that the lab’s AI model makes from one stool sample. They cannot detect or rule out any condition.",
];

export const SIMILARITY_NOTICE =
  "Similarity is not risk. It shows how closely the sample resembles those of people with a condition, not the chance of having or getting it.";

export const COELIAC_NOTICE = "Do not stop eating gluten before a coeliac test.";

export function describeModelChange(previousVersion: string, currentVersion: string): string {
  return `The lab’s model changed from version ${previousVersion} to ${currentVersion} between these reports, so some differences may come from the model alone.`;
}
