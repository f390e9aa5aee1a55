const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const KG_PER_POUND = 0.45359237;

/** Accepts a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".");
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

function formatTenths(value: number): string {
  return String(Math.round(value * 10) / 10);
}

// The conversions take and return the text of inputs. Text that is not a number converts to "".

export function convertHeightToImperial(heightCm: string): {
  heightFeet: string;
  heightInches: string;
} {
  const centimetres = parseDecimal(heightCm);
  if (centimetres === null) return { heightFeet: "", heightInches: "" };
  const totalInches = Math.round(centimetres / CM_PER_INCH);
  return {
    heightFeet: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    heightInches: String(totalInches % INCHES_PER_FOOT),
  };
}

/** Feet must be whole, because people who type "5.6" often mean 5 ft 6 in. */
export function convertHeightToMetric(heightFeet: string, heightInches: string): string {
  const feet = parseDecimal(heightFeet);
  const inches = heightInches.trim() === "" ? 0 : parseDecimal(heightInches);
  if (feet === null || !Number.isInteger(feet)) return "";
  if (inches === null || inches >= INCHES_PER_FOOT) return "";
  return formatTenths((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH);
}

export function convertWeightToImperial(weightKg: string): string {
  const kilograms = parseDecimal(weightKg);
  return kilograms === null ? "" : formatTenths(kilograms / KG_PER_POUND);
}

export function convertWeightToMetric(weightPounds: string): string {
  const pounds = parseDecimal(weightPounds);
  return pounds === null ? "" : formatTenths(pounds * KG_PER_POUND);
}
