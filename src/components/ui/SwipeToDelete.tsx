import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { type AccessibilityProps, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { createThemedStyles } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { IsSwipingContext } from "./Touchable";

const ACTION_WIDTH = 112;

interface SwipeToDeleteProps {
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.8}
      childrenContainerStyle={styles.content}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => {
        // The list reuses this row for another item, which must not start open.
        swipeableRef.current?.reset();
        setIsSwiping(false);
        onDelete();
      }}
    >
      <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
    </ReanimatedSwipeable>
  );
}

/** Gives screen readers the swipe as an action. Spread the result on the row's button. */
export function buildDeleteActionProps(onDelete: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: "delete", label: "Delete" }],
    onAccessibilityAction(event) {
      if (event.nativeEvent.actionName === "delete") onDelete();
    },
  };
}

function renderDeleteAction(): ReactElement {
  return <DeleteAction />;
}

function DeleteAction(): ReactElement {
  return (
    <View aria-hidden style={useStyles().action}>
      <Icon name="trash-can-outline" color="onDanger" />
      <Text variant="smallStrong" color="onDanger">
        Delete
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
}));
