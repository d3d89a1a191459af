import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { millisecondsToHours } from "date-fns/millisecondsToHours";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";

/** An ISO string or epoch milliseconds. */
type Time = string | number;

/** Formats the day of `time` as "Today", "Yesterday", "Mar 4" or "Mar 4, 2025". */
export function formatDay(time: Time, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(time, isSameYear(time, now) ? "MMM d" : "MMM d, yyyy");
}

/** Formats `time` as "6:12 AM" on the day of `now`, otherwise as "Yesterday, 6:12 AM". */
export function formatDateTime(time: Time, now: number): string {
  const clockTime = format(time, "p");
  return differenceInCalendarDays(now, time) === 0
    ? clockTime
    : `${formatDay(time, now)}, ${clockTime}`;
}

/** Formats `durationMs` as "45 s", "14 min" or "2 h 5 min". */
export function formatDuration(durationMs: number): string {
  const minutes = millisecondsToMinutes(durationMs);
  if (minutes < 1) return `${millisecondsToSeconds(Math.max(durationMs, 0))} s`;
  if (minutes < 60) return `${minutes} min`;
  return `${millisecondsToHours(durationMs)} h ${minutes % 60} min`;
}

/** Formats `ageMs` for a tile: seconds up to "99s", then "14m", then "3h". */
export function formatAge(ageMs: number): string {
  const seconds = millisecondsToSeconds(Math.max(ageMs, 0));
  if (seconds < 100) return `${seconds}s`;
  const minutes = millisecondsToMinutes(ageMs);
  return minutes < 100 ? `${minutes}m` : `${millisecondsToHours(ageMs)}h`;
}
