import type { ReactElement } from "react";
import AppText from "./AppText";
import { Wrap } from "./Layout";

interface RatingCaptionProps {
  caption: string;
  text: string;
  isRated: boolean;
}

export default function RatingCaption({
  caption,
  text,
  isRated,
}: RatingCaptionProps): ReactElement {
  return (
    <Wrap isSpread>
      <AppText variant="small" color="muted">
        {caption}
      </AppText>
      <AppText
        variant={isRated ? "label" : "small"}
        color={isRated ? "text" : "muted"}
      >
        {text}
      </AppText>
    </Wrap>
  );
}
