const twoDigits = (n: number) => String(n).padStart(2, '0');

/** The local time of day, as 09:05. */
export function timeOfDay(date: Date, separator = ':'): string {
  return [date.getHours(), date.getMinutes()].map(twoDigits).join(separator);
}

/** The local date and time, as 2027-01-07-0905, so that file names sort by age. */
export function fileStamp(date: Date): string {
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(twoDigits).join('-');
  return `${day}-${timeOfDay(date, '')}`;
}

/** How many local midnights lie between `date` and the later `today`. */
export function daysAgo(date: Date, today: Date): number {
  const day = (d: Date) => Date.UTC(d.getFullYear(), d.getMonth(), d.getDate()) / 86_400_000;
  return day(today) - day(date);
}
