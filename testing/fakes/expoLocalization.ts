// expo-localization, for a phone whose languages and time zone a test sets.
function defaults() {
  return { tags: ["en-US"], timeZone: "America/New_York" };
}

export const fakeLocalization = {
  ...defaults(),
  reset() {
    Object.assign(fakeLocalization, defaults());
  },
};

export function getLocales() {
  return fakeLocalization.tags.map((languageTag) => {
    const [languageCode, regionCode = null] = languageTag.split("-");
    return { languageTag, languageCode, regionCode };
  });
}

export const useLocales = getLocales;

export function getCalendars() {
  return [{ timeZone: fakeLocalization.timeZone }];
}
