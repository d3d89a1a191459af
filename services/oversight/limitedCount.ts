import { formatCount } from "@/domain/text";

/** The size of a limited query's result. Unless `isExact`, `count` is only a lower bound. */
export interface LimitedCount {
  count: number;
  isExact: boolean;
}

export function countItems(items: readonly unknown[], limit: number): LimitedCount {
  return { count: items.length, isExact: items.length < limit };
}

/** Formats a count as "3", or as "200+" if it is a lower bound. */
export function formatLimitedNumber({ count, isExact }: LimitedCount): string {
  return isExact ? `${count}` : `${count}+`;
}

/** Formats a count with the matching form of `singular`: "1 alarm", "20+ alarms". */
export function formatLimitedCount(limitedCount: LimitedCount, singular: string): string {
  if (limitedCount.isExact) return formatCount(limitedCount.count, singular);
  return `${formatLimitedNumber(limitedCount)} ${singular}s`;
}
