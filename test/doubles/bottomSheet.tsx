import { type PropsWithChildren, type Ref, useImperativeHandle, useState } from "react";
import { ScrollView, TextInput, View } from "react-native";

type ModalProps = PropsWithChildren<{ ref: Ref<unknown>; onDismiss(): void }>;

/** Shows its children between `present` and `dismiss`, without animation. */
export function BottomSheetModal({ ref, children, onDismiss }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = ({ children }: PropsWithChildren) => children;
export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
