import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import { Card, Stack } from "@/components/Layout";

interface GroupProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

export default function Group({
  title,
  note,
  children,
}: GroupProps): ReactElement {
  return (
    <Stack>
      {title && (
        <AppText variant="label" color="muted" level={2}>
          {title}
        </AppText>
      )}
      <Card style={styles.rows}>{children}</Card>
      {note && (
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ rows: { gap: 4, paddingVertical: 6 } });
