/** Draws the icon and splash PNGs in assets/ from the logo. Run it with `npm run icons`. */
import { chromium } from "@playwright/test";

import { LOGO } from "@/shared/theme/logo";
import tokens from "@/shared/theme/tokens.json";

import { CHROMIUM_ARGUMENTS, findChromium } from "./findChromium";

const { primary, primaryDeep, onPrimary, surface } = tokens.colors.light;

function drawLeaf(scale: number, leafColor: string, midribColor: string): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${LOGO.leafPath}" fill="${leafColor}"/>
    <path d="${LOGO.midribPath}" fill="none" stroke="${midribColor}"
      stroke-width="${LOGO.midribWidth}" stroke-linecap="round"/></g>`;
}

/** Android tints these by their alpha channel, so the midrib is cut out. */
function drawSilhouette(scale: number): string {
  return `<mask id="leaf">${drawLeaf(scale, "white", "black")}</mask>
    <rect width="100" height="100" fill="white" mask="url(#leaf)"/>`;
}

const gradient = `<linearGradient id="mint" x2="1" y2="1"><stop stop-color="${primary}"/>
  <stop offset="1" stop-color="${primaryDeep}"/></linearGradient>
  <rect width="100" height="100" fill="url(#mint)"/>`;
const tile = `<rect x="20" y="20" width="60" height="60" rx="18" fill="${surface}"/>`;

const IMAGES = [
  { name: "icon", size: 1024, content: gradient + drawLeaf(0.68, surface, onPrimary) },
  { name: "adaptive-icon", size: 1024, content: drawLeaf(0.48, surface, onPrimary) },
  { name: "monochrome-icon", size: 1024, content: drawSilhouette(0.48) },
  { name: "notification-icon", size: 96, content: drawSilhouette(1) },
  { name: "splash-icon", size: 1024, content: tile + drawLeaf(0.38, primary, onPrimary) },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${content}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
