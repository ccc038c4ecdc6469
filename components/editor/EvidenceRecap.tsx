import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import AppText from "@/components/AppText";
import Bullets from "@/components/Bullets";
import { Card } from "@/components/Layout";
import { useEntry } from "@/hooks/editor/useEditorTools";
import { isFilled } from "@/services/record/record";
import type { EvidenceSection } from "@/types/record";

// One evidence list again, beside the field where the two are weighed.
export default function EvidenceRecap({
  list,
}: {
  list: EvidenceSection;
}): ReactElement | null {
  const { t } = useTranslation();
  const items = useEntry(
    (entry) => entry[list].filter(({ text }) => isFilled(text)),
    shallowEqual,
  );
  if (items.length === 0) return null;
  return (
    <Card>
      <AppText variant="label" color="muted">
        {t(`sections.${list}`)}
      </AppText>
      <Bullets items={items} variant="small" />
    </Card>
  );
}
