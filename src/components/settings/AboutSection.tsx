import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

import { SettingsSection } from "./SettingsSection";

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  const browserIcon = <Icon name="open-in-new" size={20} color="textMuted" />;
  return (
    <SettingsSection title="About">
      <ListItem
        title="Privacy policy"
        accessory={browserIcon}
        onPress={() => openLegalPage("privacyPolicy")}
      />
      <ListItem
        title="Terms of use"
        accessory={browserIcon}
        onPress={() => openLegalPage("terms")}
      />
      <ListItem
        title="Licences"
        accessory={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => navigation.navigate("Licences")}
      />
      <ListItem title="Version" subtitle={Constants.expoConfig?.version} />
    </SettingsSection>
  );
}
