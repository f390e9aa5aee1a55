import { execFileSync } from "node:child_process";
import path from "node:path";

import type { Ingredient } from "@/features/foods/domain/types";

/** The server's ingredient reference. It needs the server's packages, but no running server. */
export function readRealIngredients(): Ingredient[] {
  const json = execFileSync("poetry", ["run", "python", "-m", "dev.print_ingredients"], {
    cwd: path.join(__dirname, "../../server"),
    encoding: "utf8",
  });
  return JSON.parse(json);
}
