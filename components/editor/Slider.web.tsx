import type { CSSProperties, ReactElement } from "react";
import { useColors } from "@/hooks/useTheme";
import type { SliderProps } from "./Slider";

// The library's web slider has no keyboard; the browser's own has. Its shape is in public/index.html.
export default function Slider({
  label,
  value,
  valueText,
  isRated,
  onChange,
}: SliderProps): ReactElement {
  const { accent, border, field, track } = useColors();
  const paint = {
    "--track": isRated
      ? `linear-gradient(to right, ${accent} ${value}%, ${track} ${value}%)`
      : track,
    "--thumb": isRated ? accent : field,
    "--rim": isRated ? accent : border,
  } as CSSProperties;
  return (
    <input
      type="range"
      min={0}
      max={100}
      aria-label={label}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
      // A tap, or Enter, that moves nothing still accepts the suggestion.
      onPointerUp={(event) => onChange(event.currentTarget.valueAsNumber)}
      onKeyDown={(event) => event.key === "Enter" && onChange(value)}
      style={paint}
    />
  );
}
