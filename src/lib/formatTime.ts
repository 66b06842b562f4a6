const DAY_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
});
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatDate(epochMs: number): string {
  return DATE_FORMAT.format(epochMs);
}

/** Leaves out the year when it is the current one. */
export function formatShortDate(epochMs: number, nowEpochMs: number): string {
  const isThisYear =
    new Date(epochMs).getFullYear() === new Date(nowEpochMs).getFullYear();
  return (isThisYear ? DAY_FORMAT : DATE_FORMAT).format(epochMs);
}

/** Formats 87 as `1:27`. */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
