import ipaddr from "ipaddr.js";

/** One household can be given a whole /56 of IPv6 addresses. */
const IPV6_PREFIX_BYTES = 7;

// Names the network that a request came from, for the per-address limit.
export function identifyNetwork(
  socketAddress: string,
  forwardedFor: string | undefined,
  trustedProxies: number,
): string {
  // Each proxy appends its peer. Anything further left is the client's own claim.
  const hops = [...(forwardedFor?.split(",") ?? []), socketAddress];
  const forwarded = withoutPort(hops.at(-1 - trustedProxies)?.trim() ?? "");
  const address = [forwarded, socketAddress].find((candidate) =>
    ipaddr.isValid(candidate),
  );
  if (!address) return "unknown";
  return ipaddr
    .process(address)
    .toByteArray()
    .slice(0, IPV6_PREFIX_BYTES)
    .join(".");
}

// Drops the port that some proxies add.
function withoutPort(address: string): string {
  return address.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, "$1$2");
}
