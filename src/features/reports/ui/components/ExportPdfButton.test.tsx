import { printToFileAsync } from "expo-print";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";

import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import { devicePdfExporter } from "@/shared/services/devicePdfExporter";
import {
  SHARED_FILE_RETENTION_MS,
  SHEET_OPENING_TIMEOUT_MS,
} from "@/shared/services/shareTemporaryFile";
import { contentsByUri } from "@dev/testing/expoFileSystemMock";
import { buildFoodScores } from "@dev/testing/foodFixtures";
import { pressButton } from "@dev/testing/interactions";
import { buildSentKit, getPastDate } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport, buildScores } from "@dev/testing/reportFixtures";

import { SCORE_DEFINITIONS } from "../../domain/scoreDefinitions";

// The real adapter runs against these Expo modules. A "PDF" holds the HTML that it was printed from.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("@dev/testing/expoFileSystemMock"));

let sharedContent: string | undefined;

beforeEach(() => {
  sharedContent = undefined;
  contentsByUri.clear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const uri = "file:///cache/Print/5f0c.pdf";
    contentsByUri.set(uri, options!.html!);
    return { uri, numberOfPages: 2 };
  });
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedContent = contentsByUri.get(uri);
  });
});

function createBackendWithReport(profile?: Parameters<typeof createBackend>[0]) {
  const backend = createBackend(profile);
  backend.account.kits.push(buildSentKit(30, { status: "report_ready" }));
  addReport(backend.account, {
    foodScores: buildFoodScores(),
    supplements: [{ type: "prebiotic", name: "Psyllium husk", reason: "A soluble fibre." }],
  });
  return backend;
}

function createBackendWithJournal() {
  const backend = createBackendWithReport();
  backend.account.checkIns.push({
    date: getPastDate(1),
    stoolType: 4,
    comfort: 4,
    symptoms: [],
    redFlags: [],
  });
  return backend;
}

function openReport(backend: ReturnType<typeof createBackend>, url = "/report") {
  return renderApp({ ...backend, url, services: { pdfExporter: devicePdfExporter } });
}

async function readSharedPdf() {
  await waitFor(() => expect(sharedContent).toBeDefined());
  await act(() => jest.advanceTimersByTimeAsync(0));
  return sharedContent!;
}

test("the share sheet opens a PDF with the scores and the advisory in every footer", async () => {
  await openReport(createBackendWithReport());

  await pressButton("Export PDF");

  const pdf = await readSharedPdf();
  const missingScores = Object.values(SCORE_DEFINITIONS).filter(({ name }) => !pdf.includes(name));
  expect(missingScores).toEqual([]);
  expect(pdf.split('class="page"').slice(1)).toEqual([
    expect.stringContaining(`<footer><p>${HEALTH_ADVISORY}`),
    expect.stringContaining(`<footer><p>${HEALTH_ADVISORY}`),
  ]);
});

test("the PDF is shared under a readable name", async () => {
  await openReport(createBackendWithReport());

  await pressButton("Export PDF");

  await readSharedPdf();
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/Innerleaf report 2026-09-12\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf", UTI: "com.adobe.pdf" }),
  );
});

test("no file is left after the retention time", async () => {
  await openReport(createBackendWithReport());

  await pressButton("Export PDF");

  await readSharedPdf();
  await act(() => jest.advanceTimersByTimeAsync(SHARED_FILE_RETENTION_MS));
  expect(contentsByUri.size).toBe(0);
});

test("a failure to share is reported and leaves no file", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity handles the intent."));
  await openReport(createBackendWithReport());

  await pressButton("Export PDF");

  expect(await screen.findByText(/We couldn’t create the PDF/)).toBeOnTheScreen();
  expect(contentsByUri.size).toBe(0);
});

test("the PDF is of the selected report", async () => {
  const backend = createBackendWithReport();
  const scores = buildScores({ sugar_index: [12, "good"] });
  addReport(backend.account, { issuedAt: "2026-12-01T12:00:00Z", scores });
  await openReport(backend, "/report?reportId=report-1");

  await pressButton("Export PDF");

  expect(await readSharedPdf()).toContain("80 of 100");
});

test("markup in a name stays text", async () => {
  await openReport(createBackendWithReport({ displayName: "<u>Maya</u>" }));

  await pressButton("Export PDF");

  expect(await readSharedPdf()).toContain("&#60;u&#62;Maya&#60;/u&#62;");
});

test("the whole PDF is built after a restart with no connection", async () => {
  const backend = createBackendWithReport();
  const { unmount } = await openReport(backend);
  await pressButton("Export PDF");
  const onlinePdf = await readSharedPdf();
  unmount();
  sharedContent = undefined;
  backend.server.isReachable = false;
  await openReport(backend);

  await pressButton("Export PDF");

  expect(await readSharedPdf()).toBe(onlinePdf);
  expect(onlinePdf).toContain("Psyllium husk");
});

test("the journal summary is included by default", async () => {
  await openReport(createBackendWithJournal());

  await pressButton("Export PDF");
  await pressButton("Share PDF");

  expect(await readSharedPdf()).toContain("Journal");
});

test("the journal summary can be left out", async () => {
  await openReport(createBackendWithJournal());

  await pressButton("Export PDF");
  fireEvent.press(screen.getByRole("checkbox", { name: /Include my journal/ }));
  await pressButton("Share PDF");

  expect(await readSharedPdf()).not.toContain("Journal");
});

test("the options close when the share sheet closes", async () => {
  await openReport(createBackendWithJournal());
  await pressButton("Export PDF");

  await pressButton("Share PDF");

  await readSharedPdf();
  expect(screen.queryByText("PDF for your doctor")).toBeNull();
});

describe("a share sheet that never reports its closing", () => {
  beforeEach(() => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
  });

  const waitForSheetOpening = () =>
    act(() => jest.advanceTimersByTimeAsync(2 * SHEET_OPENING_TIMEOUT_MS));

  test("allows another export", async () => {
    await openReport(createBackendWithReport());
    await pressButton("Export PDF");
    await waitForSheetOpening();

    await pressButton("Export PDF");

    expect(await readSharedPdf()).toContain(HEALTH_ADVISORY);
  });

  test("leaves the options open under it, ready to share again", async () => {
    await openReport(createBackendWithJournal());
    await pressButton("Export PDF");
    await pressButton("Share PDF");
    await waitForSheetOpening();

    await pressButton("Share PDF");

    expect(await readSharedPdf()).toContain(HEALTH_ADVISORY);
  });
});
