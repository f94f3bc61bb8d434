import type { PropsWithChildren } from "react";

export default function ReanimatedSwipeable({ children }: PropsWithChildren) {
  return children;
}
