import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { StackHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { CREDITS } from "@/data/credits";

export function LicencesScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Licences" />}>
      {CREDITS.map((credit) => (
        <Card accessible tabIndex={0} key={credit.name} overline={credit.use}>
          <Text variant="label">{credit.name}</Text>
          <Text variant="caption" color="textMuted" selectable>
            {credit.notice}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
