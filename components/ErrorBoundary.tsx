import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "./Button";
import Frame from "./Frame";
import Header from "./Header";
import Message from "./Message";
import Page from "./Page";

interface ErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

export function Crashed({
  onRetry,
  onBack,
}: {
  onRetry: () => unknown;
  onBack?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      {onBack && <Header title={t("journal.title")} onBack={onBack} />}
      <Page>
        <Message icon="error-outline" body={t("common.crashed")}>
          <Button label={t("common.retry")} onPress={onRetry} />
        </Message>
      </Page>
    </Frame>
  );
}

// The open draft lives in the store, so Retry brings a crashed screen back with it.
export default class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Crashed
        onBack={this.props.onBack}
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
