import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { IsDarkContext } from "./useTheme";

export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <IsDarkContext value={useColorScheme() === "dark"}>{children}</IsDarkContext>;
}
