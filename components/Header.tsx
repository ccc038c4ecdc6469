import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";
import AppText from "./AppText";
import IconButton from "./IconButton";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export default function Header({
  title,
  subtitle,
  onBack,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t("common.back")}
          onPress={onBack}
        />
      )}
      <View style={[styles.titles, !onBack && styles.inset]}>
        <AppText variant="bar" level={1} maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    header: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: 53,
      padding: 4,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
    titles: { flex: 1, minWidth: 0, paddingVertical: 4 },
    inset: { paddingLeft: GUTTER - 4 },
  }),
);
