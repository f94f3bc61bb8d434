import type { ReactElement } from "react";

import { STAGE_LABELS } from "@/domain/formatting";
import type { Stage } from "@/domain/schedule";

import { Badge } from "./Badge";

export function StageChip({ stage }: { stage: Stage }): ReactElement {
  return (
    <Badge label={STAGE_LABELS[stage]} textColor={`${stage}Text`} fillColor={`${stage}Fill`} />
  );
}
