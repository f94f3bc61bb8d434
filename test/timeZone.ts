import { runInThisContext } from "node:vm";

// Jest gives each test a copy of `process`, and only the original notifies Date of a new TZ.
const { env } = runInThisContext("process") as NodeJS.Process;
const originalTimeZone = env.TZ;

export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

export function restoreTimeZone() {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
}
