import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import { LOGO } from "@/shared/theme/logo";
import tokens from "@/shared/theme/tokens.json";

import {
  getRowHeight,
  LAYOUT,
  type PageSection,
  paginateSections,
  type PdfPage,
  type WrappedRow,
} from "../domain/pdf/pageLayout";
import type { ReportDocument } from "../domain/pdf/reportDocument";

const colors = tokens.colors.light;

const STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  font: ${LAYOUT.fontSize}px/${LAYOUT.lineHeight}px Helvetica, Arial, Roboto, sans-serif;
  color: ${colors.text};
  -webkit-text-size-adjust: none;
}
.page { width: ${LAYOUT.pageWidth}px; margin: 0 auto; padding-top: ${LAYOUT.topMargin}px; }
.page + .page { page-break-before: always; }
header {
  display: flex; align-items: center; gap: 8px; height: ${LAYOUT.headerHeight}px;
  border-bottom: 2px solid ${colors.accent};
}
h1 { flex: 1; font-size: 19px; line-height: 24px; }
main { height: ${LAYOUT.bodyHeight}px; }
h2 {
  height: ${LAYOUT.sectionTitleHeight}px; padding-top: 16px;
  font-size: 14px; line-height: 20px; color: ${colors.accent};
}
.row { display: flex; padding-top: ${LAYOUT.rowPadding}px; white-space: pre; }
.regular, .bold { border-bottom: 1px solid ${colors.border}; }
.heading { border-bottom: 1px solid ${colors.outline}; }
.heading, .bold { font-weight: bold; }
.heading, .note { color: ${colors.textMuted}; }
footer {
  display: flex; gap: 24px; height: ${LAYOUT.footerHeight}px; padding-top: 8px;
  border-top: 1px solid ${colors.outline}; font-size: 11px;
}
footer p { flex: 1; }
`;

const LOGO_SVG = `<svg width="28" height="28" viewBox="0 0 100 100">
<path d="${LOGO.leafPath}" fill="${colors.primary}"/>
<path d="${LOGO.midribPath}" fill="none" stroke="${colors.onPrimary}" stroke-width="${LOGO.midribWidth}" stroke-linecap="round"/>
</svg>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderRow(row: WrappedRow): string {
  const cells = row.cells.map(
    ({ lines, widthPct }) => `<p style="width:${widthPct}%">${escapeHtml(lines.join("\n"))}</p>`,
  );
  return `<div class="row ${row.style}" style="height:${getRowHeight(row)}px">${cells.join("")}</div>`;
}

function renderSection({ title, rows }: PageSection): string {
  return `<h2>${escapeHtml(title)}</h2>${rows.map(renderRow).join("")}`;
}

/** A self-contained document of explicit pages, each with the advisory in its footer. */
export function renderPdfHtml({ title, subtitle, sections }: ReportDocument): string {
  const renderPage = (page: PdfPage, index: number, pages: PdfPage[]): string => `
<section class="page">
<header>${LOGO_SVG}<h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p></header>
<main>${page.map(renderSection).join("")}</main>
<footer><p>${escapeHtml(HEALTH_ADVISORY)}</p><span>Page ${index + 1} of ${pages.length}</span></footer>
</section>`;

  return `<!DOCTYPE html>
<html lang="en-GB">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLES}</style></head>
<body>${paginateSections(sections).map(renderPage).join("")}</body>
</html>`;
}
