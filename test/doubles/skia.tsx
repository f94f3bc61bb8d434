import { View } from "react-native";

export const Canvas = View;
export const RoundedRect = () => null;
