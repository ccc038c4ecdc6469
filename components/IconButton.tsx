import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/theme";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export default function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
