import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Badge from "@/components/Badge";
import Bullets from "@/components/Bullets";
import { Card, Stack, Wrap } from "@/components/Layout";
import RatingBar from "@/components/RatingBar";
import { isFilled, isSectionFilled } from "@/services/record/record";
import type { Entry, Section } from "@/types/record";

interface PartProps {
  entry: Entry;
}

function Emotions({ entry }: PartProps): ReactElement[] {
  return entry.emotions
    .filter((emotion) => !emotion.isAddedAfterwards)
    .map(({ id, name, intensityBefore, isRated }) => (
      <RatingBar
        key={id}
        isMuted
        caption={name}
        value={intensityBefore}
        isSuggested={!isRated}
      />
    ));
}

function Thoughts({ entry }: PartProps): ReactElement[] {
  const { t } = useTranslation();
  return entry.thoughts.map(({ id, text, beliefBefore, isRated, isHot }) => (
    <Card key={id}>
      <AppText selectable>{text}</AppText>
      {(isRated || isHot) && (
        <Wrap isSpread>
          <AppText variant="small" color="muted">
            {isRated && t("record.beliefOf", { value: beliefBefore })}
          </AppText>
          {isHot && <Badge tone="warm" label={t("record.hotThought")} />}
        </Wrap>
      )}
    </Card>
  ));
}

function BalancedThought({ entry }: PartProps): ReactElement {
  const { t } = useTranslation();
  const { balancedThought, balancedBelief, isHotThoughtTrue, nextStep } = entry;
  return (
    <Card>
      {isFilled(balancedThought) && (
        <AppText selectable variant="strong">
          {balancedThought}
        </AppText>
      )}
      {balancedBelief !== null && (
        <AppText variant="small" color="muted">
          {t("record.beliefOf", { value: balancedBelief })}
        </AppText>
      )}
      {isHotThoughtTrue && (
        <AppText
          variant="small"
          color="muted"
        >{`${t("record.hotThought")}: ${t("record.thoughtIsTrue")}`}</AppText>
      )}
      {isFilled(nextStep) && (
        <>
          <AppText variant="label" color="muted">
            {t("record.nextStep")}
          </AppText>
          <AppText selectable>{nextStep}</AppText>
        </>
      )}
    </Card>
  );
}

function FeelingsAfterwards({ entry }: PartProps): ReactElement[] {
  const { t } = useTranslation();
  return entry.emotions.map(
    ({
      id,
      name,
      intensityBefore,
      intensityAfter,
      isRated,
      isAddedAfterwards,
    }) => (
      <Card key={id}>
        <AppText variant="strong">{name}</AppText>
        {!isAddedAfterwards && (
          <RatingBar
            isMuted
            caption={t("record.before")}
            value={intensityBefore}
            isSuggested={!isRated}
          />
        )}
        <RatingBar
          caption={t(isAddedAfterwards ? "record.newFeeling" : "record.after")}
          value={intensityAfter}
        />
      </Card>
    ),
  );
}

// Whether there is anything to read, which is more than counts as filling the section in.
function hasSomething(entry: Entry, section: Section): boolean {
  if (isSectionFilled(entry, section)) return true;
  if (section === "feelingsAfterwards")
    return entry.emotions.some((emotion) => emotion.isAddedAfterwards);
  return (
    section === "balancedThought" &&
    (entry.isHotThoughtTrue ||
      entry.balancedBelief !== null ||
      isFilled(entry.nextStep))
  );
}

function Body({
  entry,
  section,
}: PartProps & { section: Section }): ReactElement {
  const { t } = useTranslation();
  if (!hasSomething(entry, section))
    return <AppText color="muted">{t("record.empty")}</AppText>;
  switch (section) {
    case "situation":
      return <AppText selectable>{entry.situation}</AppText>;
    case "emotions":
      return <Emotions entry={entry} />;
    case "thoughts":
      return <Thoughts entry={entry} />;
    case "balancedThought":
      return <BalancedThought entry={entry} />;
    case "feelingsAfterwards":
      return <FeelingsAfterwards entry={entry} />;
    default:
      return <Bullets items={entry[section]} />;
  }
}

// One of the seven sections, set out to be reread.
export default function RecordSection({
  entry,
  section,
}: PartProps & { section: Section }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <AppText variant="heading" level={2}>
        {t(`sections.${section}`)}
      </AppText>
      <Body entry={entry} section={section} />
    </Stack>
  );
}
