import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Frame from "@/components/Frame";
import Header from "@/components/Header";
import ClusterList from "@/components/reframes/ClusterList";
import { useRootNavigation } from "@/hooks/useRootNavigation";

export default function HiddenThoughtsScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useRootNavigation();
  return (
    <Frame>
      <Header title={t("reframes.hidden")} onBack={goBack} />
      <ClusterList isHidden />
    </Frame>
  );
}
