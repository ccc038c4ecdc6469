import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import CardList from "@/components/CardList";
import Message from "@/components/Message";
import Notice from "@/components/Notice";
import { useClusters } from "@/hooks/reframes/useClusters";
import ClusterCard from "./ClusterCard";

export default function ClusterList({
  isHidden,
}: {
  isHidden: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const clusters = useClusters(isHidden);
  return (
    <CardList
      list={clusters.list}
      empty={
        isHidden ? (
          <Message icon="visibility-off" body={t("reframes.noneHidden")} />
        ) : (
          <Message icon="balance" body={t("reframes.empty")} />
        )
      }
      notice={
        clusters.hasChangeFailed && (
          <Notice isError message={t("common.changeFailed")} />
        )
      }
      renderItem={({ item }) => (
        <ClusterCard cluster={item} clusters={clusters} />
      )}
    />
  );
}
