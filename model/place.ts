const MAX_SUGGESTION_COUNT = 6;

/** Composes accents and collapses white space. The letter case is kept. */
export function normalizePlace(input: string): string {
  return input
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

// SQLite's NOCASE folds only ASCII, so places are compared here.
function computePlaceKey(place: string): string {
  return (
    normalizePlace(place.normalize('NFKC'))
      .replace(/ /g, '')
      .replace(/[‘’]/g, "'")
      // Converting both ways also folds ẞ, ß and ss, and both forms of sigma.
      .toLowerCase()
      .toUpperCase()
      .normalize('NFC')
      // Turkish capitalizes i as İ, which the locale-independent mapping does not.
      .replace(/İ/g, 'I')
  );
}

/** Finds the entry of `places` that differs from `input` only in case or spacing. */
export function findMatchingPlace(
  places: string[],
  input: string,
): string | undefined {
  const inputKey = computePlaceKey(input);
  return places.find(place => computePlaceKey(place) === inputKey);
}

/** Filters `places` by partial input. A complete name keeps the alternatives on offer. */
export function suggestPlaces(places: string[], input: string): string[] {
  const inputKey = computePlaceKey(input);
  const candidates = findMatchingPlace(places, input)
    ? places
    : places.filter(place => computePlaceKey(place).includes(inputKey));
  return candidates.slice(0, MAX_SUGGESTION_COUNT);
}
