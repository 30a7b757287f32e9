/** Makes Intl reject `zoneIds`, as an older phone does. Call it before their first use. */
export function rejectTimeZones(zoneIds) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (zoneIds.includes(options?.timeZone))
      throw new RangeError(`Invalid timeZone=${options.timeZone}.`);
    return new DateTimeFormat(locale, options);
  });
}
