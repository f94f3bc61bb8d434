import type { SettingsRecord } from "@/api/types";
import { enqueueOperations } from "@/storage/outboxRepository";
import { SETTINGS } from "@/storage/storedValues";
import { getValue, setValue } from "@/storage/valueRepository";

import type { ServiceContext } from "./context";

export class SettingsService {
  constructor(private readonly context: Pick<ServiceContext, "adapters" | "database">) {}

  update(fields: Partial<SettingsRecord>): Promise<void> {
    const { adapters, database } = this.context;
    return database.write(["values", "outbox"], async (sql) => {
      await setValue(sql, SETTINGS, { ...(await getValue(sql, SETTINGS)), ...fields });
      await enqueueOperations(sql, [
        { operationId: adapters.createId(), type: "updateSettings", fields },
      ]);
    });
  }
}
