import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { ListItem } from "@/components/ui/ListItem";
import { Row } from "@/components/ui/Row";
import { SwitchItem } from "@/components/ui/SwitchItem";
import { formatSpeed, PLAYBACK_SPEEDS } from "@/domain/listening";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { spacing } from "@/theme/tokens";

import { SettingsSection } from "./SettingsSection";

export function PlaybackSection(): ReactElement | null {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  if (!settings) return null;
  return (
    <SettingsSection title="Playback">
      <View>
        <ListItem title="Default speed" subtitle="Lessons start at this speed" />
        <Row role="radiogroup" aria-label="Default speed" gap="xs" isWrapping style={styles.speeds}>
          {PLAYBACK_SPEEDS.map((speed) => (
            <ChoiceChip
              key={speed}
              label={formatSpeed(speed)}
              isSelected={speed === settings.defaultSpeed}
              onPress={() => updateSettings({ defaultSpeed: speed })}
            />
          ))}
        </Row>
      </View>
      <SwitchItem
        title="Play the next lesson automatically"
        value={settings.autoplayNextLesson}
        onValueChange={(autoplayNextLesson) => updateSettings({ autoplayNextLesson })}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ speeds: { paddingBottom: spacing.md } });
