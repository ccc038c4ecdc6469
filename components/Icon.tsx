import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

// Holds its square while the icon font loads, so nothing jumps.
export default function Icon({
  name,
  color = "text",
  size = 24,
}: IconProps): ReactElement {
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={square}>
      <MaterialIcons name={name} size={size} color={useColors()[color]} />
    </View>
  );
}
