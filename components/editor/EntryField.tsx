import type { ReactElement } from "react";
import TextField from "@/components/TextField";
import { useEntry } from "@/hooks/editor/useEditorTools";
import { useAppDispatch } from "@/hooks/useStore";
import { draftActions } from "@/store/draft";

interface EntryFieldProps {
  name: "balancedThought" | "nextStep";
  label: string;
}

// Its own component, so that a keystroke renders nothing around it.
export default function EntryField({
  name,
  label,
}: EntryFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const value = useEntry((entry) => entry[name]);
  return (
    <TextField
      label={label}
      multiline
      lines={3}
      value={value}
      onChangeText={(text) =>
        dispatch(draftActions.entryChanged({ [name]: text }))
      }
    />
  );
}
