/** Sums are taken over whole hundredths, so that they carry no float dust. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

export function hasTwoDecimalsAtMost(value: number): boolean {
  return Math.abs(value * 100 - toHundredths(value)) < 1e-6;
}

const amountFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** 1250.5 → "1,250.5"; a missing value is a dash. */
export function formatAmount(value: number | null): string {
  return value === null ? '—' : amountFormat.format(value === 0 ? 0 : value);
}

export function formatFeet(value: number | null): string {
  return value === null ? '—' : `${formatAmount(value)} ft`;
}
