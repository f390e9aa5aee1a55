import { execFileSync } from "node:child_process";
import path from "node:path";

// Playwright's workers inherit the variable, so Python starts once.
process.env.E2E_ENVIRONMENT ??= execFileSync(
  "poetry",
  ["run", "python", "-m", "dev.environment", "e2e"],
  {
    cwd: path.join(__dirname, "../../server"),
    encoding: "utf8",
  },
);

const environment: Record<string, string> = JSON.parse(process.env.E2E_ENVIRONMENT);

export const APP_URL = `http://localhost:${environment.METRO_PORT}`;
export const API_URL = environment.EXPO_PUBLIC_API_URL;
export const INBOX_URL = environment.INBOX_URL;
export const LAB_API_KEY = environment.LAB_API_KEY;
