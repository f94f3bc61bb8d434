import { format } from "date-fns/format";

import type { Account } from "@/api/types";

/** Null for an account without a weekly limit. */
export function describeQuota(account: Account | null): string | null {
  if (!account) return null;
  const { weeklyLimit, remainingCount, nextAvailableAt } = account.lessonQuota;
  if (weeklyLimit === null) return null;
  if (remainingCount === 0 && nextAvailableAt) {
    return `Your next free lesson is on ${format(nextAvailableAt, "EEEE d MMMM 'at' H:mm")}`;
  }
  return `${remainingCount} of ${weeklyLimit} free lessons left this week`;
}
