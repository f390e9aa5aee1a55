import { existsSync } from "node:fs";
import path from "node:path";

/** The executable at CHROMIUM_PATH, or else `chromium` on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, "chromium")).find(existsSync);
  if (!executablePath)
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export const CHROMIUM_ARGUMENTS = ["--disable-background-networking", "--disable-component-update"];
