import type { ReactElement, ReactNode } from "react";
import Frame from "./Frame";
import Header, { type HeaderProps } from "./Header";
import Page from "./Page";

interface ScreenProps extends HeaderProps {
  isTab?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

// The usual screen: a header over a scrolling page.
export default function Screen({
  isTab,
  footer,
  children,
  ...header
}: ScreenProps): ReactElement {
  return (
    <Frame isTab={isTab}>
      <Header {...header} />
      <Page footer={footer}>{children}</Page>
    </Frame>
  );
}
