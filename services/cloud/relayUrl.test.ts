import { parseRelayUrl } from "./relayUrl";

test.each([
  ["https://relay.example", "https://relay.example"],
  ["https://relay.example/ai/", "https://relay.example/ai"],
  ["http://127.0.0.1:8787/", "http://127.0.0.1:8787"],
  ["http://localhost:8787", "http://localhost:8787"],
  ["http://[::1]:8787", "http://[::1]:8787"],
  ["http://relay.example", null],
  ["http://localhost.relay.example", null],
  ["http://127.0.0.1.relay.example", null],
  ["http://localhost@relay.example", null],
  ["ftp://localhost", null],
  ["relay.example", null],
  ["", null],
  [undefined, null],
])("the setting %s gives %s", (setting, expected) => {
  expect(parseRelayUrl(setting)).toBe(expected);
});
