import type { StructureRequest } from "../../types/relay";
import { readListenSettings } from "../src/settings";
import { serveStandIn, type Behaviour } from "../src/standIn/standIn";

export interface StandIn {
  url: string;
  /** Assign to it to change the next answer. */
  behaviour: Behaviour;
  /** Every valid request received. */
  requests: StructureRequest[];
  stop(): Promise<void>;
}

interface StandInOptions {
  /** Any free one if left out. */
  port?: number;
  behaviour?: Behaviour;
  slowMs?: number;
}

// Starts the relay's stand-in on loopback, inside this process.
export async function startStandIn({
  port = 0,
  behaviour = "instant",
  slowMs,
}: StandInOptions = {}): Promise<StandIn> {
  const service = await serveStandIn(
    readListenSettings({ PORT: String(port) }),
    {
      slowMs,
      chooseBehaviour(request) {
        standIn.requests.push(request);
        return standIn.behaviour;
      },
    },
  );
  const standIn: StandIn = {
    url: service.url,
    behaviour,
    requests: [],
    stop: () => service.stop(0),
  };
  return standIn;
}
