import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

type Reader<Value> = () => Promise<Value>;

export interface Read<Value> {
  /** Undefined until the first read ends. */
  value: Value | undefined;
  /** False while the value still comes from an earlier `read`. */
  isCurrent: boolean;
  hasFailed: boolean;
  refresh: (readNow?: Reader<Value>) => Promise<void>;
}

// Reads when the screen comes into view and whenever `read` changes.
// Reads take turns, and one that is overtaken while waiting is skipped, so fast typing builds no queue.
export function useRead<Value>(read: Reader<Value>): Read<Value> {
  const [result, setResult] = useState<{ value: Value; read: Reader<Value> }>();
  const [hasFailed, setHasFailed] = useState(false);
  const latest = useRef(Promise.resolve());

  const refresh = useCallback(
    (readNow = read) => {
      const turn: Promise<void> = latest.current
        .then(async () => {
          if (latest.current !== turn) return;
          setResult({ value: await readNow(), read });
          setHasFailed(false);
        })
        .catch(() => setHasFailed(true));
      latest.current = turn;
      return turn;
    },
    [read],
  );

  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  return {
    value: result?.value,
    isCurrent: result?.read === read,
    hasFailed,
    refresh,
  };
}
