import type { components } from "@/api/schema.generated";

import type { LearnerData } from "./learnerData";

export type Schemas = components["schemas"];

export interface Switches {
  failLessons: boolean;
  slow: boolean;
  unreachable: boolean;
}

export interface ServerEnvironment {
  Variables: { learner: LearnerData };
}
