import countryNames from "@/locales/countries.json";
import { LANGUAGES } from "@/types/language";
import { guessCountry, HELP_BY_COUNTRY } from "./helplines";

test.each([
  ["Europe/Warsaw", "US", "PL"],
  ["Europe/Kiev", "US", "UA"],
  ["Asia/Calcutta", "GB", "IN"],
  ["Europe/Amsterdam", "US", "NL"],
  ["Europe/Stockholm", "DE", "SE"],
  ["Europe/Oslo", "US", "other"],
  ["Europe/Berlin", "US", "DE"],
  ["America/Nassau", "US", "other"],
  ["UTC", "GB", "GB"],
  [null, null, "other"],
])("a phone in %s set to %s gets %s", (timeZone, region, country) => {
  expect(guessCountry(timeZone, region)).toBe(country);
});

test("the digits shown are the digits dialled", () => {
  for (const { display, phone } of Object.values(HELP_BY_COUNTRY).flatMap(
    ({ lines }) => lines,
  )) {
    expect(display.replace(/[ -]/g, "")).toBe(phone);
  }
});

test.each(LANGUAGES)("every country has a name in %s", (language) => {
  expect(Object.keys(countryNames[language])).toEqual(
    Object.keys(HELP_BY_COUNTRY),
  );
});
