import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Dialog from "@/components/Dialog";
import Icon from "@/components/Icon";
import AppText from "@/components/AppText";
import Row from "@/components/Row";
import TextButton from "@/components/TextButton";
import TextField from "@/components/TextField";
import { useSituation } from "@/hooks/editor/useSituation";
import { isFilled } from "@/services/record/record";
import Hint from "./Hint";
import SectionTitle from "./SectionTitle";

export default function SituationSection(): ReactElement {
  const { t } = useTranslation();
  const { text, hint, picker, sentences, write } = useSituation();
  return (
    <>
      <SectionTitle section="situation" question={t("situation.question")} />
      <TextField
        label={t("sections.situation")}
        multiline
        lines={3}
        value={text}
        onChangeText={write}
      />
      {hint && <Hint text={t(`situation.${hint}`)} />}
      {isFilled(text) && (
        <TextButton
          icon="south"
          label={t("situation.moveSentence")}
          onPress={picker.turnOn}
        />
      )}
      <Dialog
        isOpen={picker.isOn}
        title={t("situation.moveSentence")}
        onClose={picker.turnOff}
      >
        <AppText color="muted">{t("situation.pickSentence")}</AppText>
        {sentences.map(({ key, text, move }) => (
          <Row key={key} label={text} onPress={move}>
            <Icon name="south" color="accent" size={20} />
          </Row>
        ))}
      </Dialog>
    </>
  );
}
