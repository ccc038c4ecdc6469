import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from "react";
import { Crashed } from "@/components/ErrorBoundary";
import Frame from "@/components/Frame";
import { useAttempt } from "@/hooks/useAttempt";

type Screens = typeof import("./laterScreens");

let loaded: Screens | undefined;

// Everything but the first screens is one bundle, which start-up does not wait for.
export async function loadLaterScreens(): Promise<Screens> {
  loaded ??= await import("./laterScreens");
  return loaded;
}

// Stands in for a screen of that bundle. React.lazy would hold its fallback for 300 ms.
export function later<Props extends object>(
  pick: (screens: Screens) => ComponentType<Props>,
): ComponentType<Props> {
  return function LaterScreen(props: Props): ReactElement {
    const [Screen, setScreen] = useState(() => loaded && pick(loaded));
    const { hasFailed, attempt } = useAttempt();

    function load(): Promise<void> {
      return attempt(async () => {
        const screens = await loadLaterScreens();
        setScreen(() => pick(screens));
      });
    }

    useEffect(() => {
      if (!Screen) void load();
      // eslint-disable-next-line react-hooks/exhaustive-deps -- once; Retry loads again
    }, []);

    if (Screen) return <Screen {...props} />;
    return hasFailed ? <Crashed onRetry={load} /> : <Frame />;
  };
}
