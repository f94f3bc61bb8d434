import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ANIMATION_DURATION_MS, radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { IconButton } from "./IconButton";
import { Fill, Row } from "./Row";
import { Text } from "./Text";
import { TextField, type TextFieldProps } from "./TextField";

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** The learner closed the sheet. It is not called when `isOpen` became false first. */
  onClose(): void;
  /** Replaces the close button. */
  action?: ReactNode;
  /** Rendered in a portal at the root, where `useNavigation` returns the root navigator. */
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, action, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  // The portal is above the navigator, so it would cover a screen that a reminder or a link opens.
  useEffect(() => {
    if (isOpen) return navigation.addListener("blur", onClose);
  }, [isOpen, navigation, onClose]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      overDragResistanceFactor={0}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      onDismiss={handleDismiss}
    >
      <Fill role="dialog" aria-label={title} aria-modal onAccessibilityEscape={onClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <View style={styles.header}>
            <Row>
              <Fill>
                <Text role="heading" variant="heading" maxFontSizeMultiplier={1.15}>
                  {title}
                </Text>
              </Fill>
              {action || <IconButton icon="close" label="Close" fill="surface" onPress={onClose} />}
            </Row>
          </View>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </Fill>
    </BottomSheetModal>
  );
}

export function SheetTextField(props: TextFieldProps): ReactElement {
  return <TextField Input={BottomSheetTextInput} {...props} />;
}

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background(): ReactElement {
  return <View style={useStyles().background} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
    opacity: 0.4,
  },
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
