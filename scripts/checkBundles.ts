/** Exports the iOS and Android bundles, prints their sizes and fails if one holds dev/ code. */
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: ["ignore", "ignore", "inherit"],
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: "https://api.example.org",
    EXPO_PUBLIC_WEBSITE_URL: "https://example.org",
  },
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>("metadata.json");
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes("/index.ts")) {
    throw new Error(`The ${platform} source map lacks /index.ts, so its paths cannot be checked.`);
  }
  const developmentSources = sources.filter((source) => /^\/dev\/|^\/src\/.*\.test\./.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${developmentSources}`);
  }
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}`);
}
