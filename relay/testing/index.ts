export { completion, startModelServer, type ModelServer } from "./modelServer";
export { startRelayProcess, type ServerProcess } from "./relayProcess";
export { startStandIn, type StandIn } from "./standInServer";
