import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  isCentered?: boolean;
}

// A quiet action that sits in line with the text around it.
export default function TextButton({
  label,
  icon,
  color = "accent",
  isCentered,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      style={[styles.button, isCentered && styles.centered]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 6,
  },
  centered: { alignSelf: "center" },
});
