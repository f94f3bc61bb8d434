import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

export function LegalLinks(): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <Row gap="xl" isWrapping style={styles.links}>
      <Button label="Terms" variant="link" isCompact onPress={() => openLegalPage("terms")} />
      <Button
        label="Privacy"
        variant="link"
        isCompact
        onPress={() => openLegalPage("privacyPolicy")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: "center" } });
