import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRoom } from "@/hooks/useRoom";
import { useToggle } from "@/hooks/useToggle";
import CrisisLink from "./CrisisLink";
import Notice from "./Notice";

interface CrisisBannerProps {
  isSilent?: boolean;
}

// Never blocks. Closed, or with the keyboard up on a small phone, it is the link alone.
export default function CrisisBanner({
  isSilent,
}: CrisisBannerProps): ReactElement {
  const { t } = useTranslation();
  const closed = useToggle();
  const { isCramped } = useRoom();
  if (closed.isOn || isCramped) {
    return (
      <View role={isSilent ? undefined : "status"} style={styles.link}>
        <CrisisLink />
      </View>
    );
  }
  return (
    <View style={styles.banner}>
      <Notice
        message={t("crisis.banner")}
        isSilent={isSilent}
        onClose={closed.turnOn}
      >
        <CrisisLink />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 8 },
  link: { paddingHorizontal: 16 },
});
