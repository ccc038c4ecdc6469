import type { ReactElement } from "react";
import { View } from "react-native";
import Icon from "./Icon";
import Row from "./Row";

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoicesProps<Value> {
  label: string;
  choices: Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => unknown;
}

export default function Choices<Value>({
  label,
  choices,
  chosen,
  onChoose,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(({ value, label }) => (
        <Row
          key={label}
          role="radio"
          aria-checked={value === chosen}
          label={label}
          onPress={() => onChoose(value)}
        >
          {value === chosen ? (
            <Icon name="radio-button-checked" color="accent" />
          ) : (
            <Icon name="radio-button-unchecked" color="muted" />
          )}
        </Row>
      ))}
    </View>
  );
}
