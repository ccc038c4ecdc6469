import * as fc from "fast-check";
import { identifyNetwork } from "./network";

test.each([
  ["192.0.2.1", "198.51.100.1", 0, "192.0.2.1"],
  ["::ffff:192.0.2.1", undefined, 0, "192.0.2.1"],
  ["10.0.0.1", "203.0.113.9, 198.51.100.1", 1, "198.51.100.1"],
  ["10.0.0.1", "203.0.113.9, 198.51.100.1, 10.0.0.2", 2, "198.51.100.1"],
  ["10.0.0.1", "198.51.100.1:5123", 1, "198.51.100.1"],
  ["10.0.0.1", "[2001:db8::1]:5123", 1, "32.1.13.184.0.0.0"],
  ["10.0.0.1", "nonsense", 1, "10.0.0.1"],
  ["10.0.0.1", undefined, 1, "10.0.0.1"],
  ["", undefined, 0, "unknown"],
])(
  "%s forwarding %s through %d proxies is %s",
  (socket, forwarded, proxies, network) => {
    expect(identifyNetwork(socket, forwarded, proxies)).toBe(network);
  },
);

test("an IPv6 /56 is one network", () => {
  const [first, sibling, neighbour] = [
    "2001:db8:0:100::1",
    "2001:DB8:0:1ff:a:b:c:d",
    "2001:db8:0:200::1",
  ].map((address) => identifyNetwork(address, undefined, 0));
  expect(sibling).toBe(first);
  expect(neighbour).not.toBe(first);
});

test("nothing that a client claims changes its network", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.ipV6()),
      fc.ipV4(),
      (claim, address) => {
        expect(identifyNetwork("10.0.0.1", `${claim}, ${address}`, 1)).toBe(
          address,
        );
      },
    ),
    { seed: 5 },
  );
});
