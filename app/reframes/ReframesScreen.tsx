import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Frame from "@/components/Frame";
import Header from "@/components/Header";
import IconButton from "@/components/IconButton";
import ClusterList from "@/components/reframes/ClusterList";
import { useRootNavigation } from "@/hooks/useRootNavigation";

export default function ReframesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Frame isTab>
      <Header
        title={t("reframes.title")}
        actions={
          <IconButton
            icon="visibility-off"
            color="muted"
            label={t("reframes.hidden")}
            onPress={() => navigation.navigate("HiddenThoughts")}
          />
        }
      />
      <ClusterList isHidden={false} />
    </Frame>
  );
}
