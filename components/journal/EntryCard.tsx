import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Badge from "@/components/Badge";
import { Card, Wrap } from "@/components/Layout";
import Touchable from "@/components/Touchable";
import { formatEntryDate } from "@/services/record/dates";
import type { EntrySummary } from "@/types/record";

interface EntryCardProps {
  summary: EntrySummary;
  onOpen: (summary: EntrySummary) => unknown;
}

export default function EntryCard({
  summary,
  onOpen,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { snippet, topEmotion, status } = summary;
  return (
    <Touchable onPress={() => onOpen(summary)}>
      <Card>
        <AppText variant="small" color="muted">
          {formatEntryDate(summary, t)}
        </AppText>
        <AppText numberOfLines={2}>{snippet}</AppText>
        <Wrap isSpread>
          <AppText variant="label" numberOfLines={1}>
            {topEmotion && `${topEmotion.name} · ${topEmotion.intensity}`}
          </AppText>
          <Badge
            label={t(`journal.${status}`)}
            tone={status === "draft" ? "warm" : "accent"}
          />
        </Wrap>
      </Card>
    </Touchable>
  );
}
