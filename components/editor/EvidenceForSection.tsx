import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsAboutHarm } from "@/hooks/editor/useEditorTools";
import EvidenceList from "./EvidenceList";
import SectionTitle from "./SectionTitle";

export default function EvidenceForSection(): ReactElement {
  const { t } = useTranslation();
  const isAboutHarm = useIsAboutHarm();
  return (
    <>
      <SectionTitle
        section="evidenceFor"
        question={isAboutHarm ? undefined : t("evidence.forQuestion")}
      />
      <EvidenceList list="evidenceFor" isGuessHinted={!isAboutHarm} />
    </>
  );
}
