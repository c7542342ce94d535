import { formatCount } from '../text/formatNumber';
import {
  classifyPlace,
  describeHumidity,
  RECENT_HUMIDITY_DAYS,
  type PlaceHumidity,
} from './recentHumidity';
import { NECK_SIDES, type Snags } from './snagTest';

// Wood shrinks along the whole neck, so fewer frets than this suggest a local fault.
const MIN_WIDESPREAD_FRET_COUNT = 3;

type SnagExtent = 'none' | 'isolated' | 'widespread';

export const SNAG_TITLES: Record<SnagExtent, string> = {
  none: 'No fret sprout',
  isolated: 'A few rough fret ends',
  widespread: 'This looks like fret sprout',
};

const ADVICE: Record<
  SnagExtent,
  Record<'dry' | 'notDry' | 'unknown', string>
> = {
  none: {
    dry: 'Add moisture now, before the fretboard shrinks.',
    notDry: 'Test again when the heating comes on.',
    unknown: 'Log the humidity to catch a dry spell early.',
  },
  isolated: {
    dry: 'This may be the start of fret sprout. Add moisture and test again in two weeks.',
    notDry:
      'A lifted or roughly finished fret end is more likely than dry wood. A repairer can reseat it.',
    unknown:
      'Log the humidity. If the room isn’t dry, suspect a lifted fret end.',
  },
  widespread: {
    dry: 'The fretboard has probably shrunk. Keep it at 45 to 55% for two weeks, and test again before any filing.',
    notDry:
      'The wood may have dried out earlier or elsewhere. If the ends still snag in a month, have them dressed.',
    unknown:
      'Dry air is the usual cause, so log the humidity before any filing.',
  },
};

export function classifySnags({
  snagFrets,
  snagFretsTreble,
}: Snags): SnagExtent {
  const fretCount = new Set([...snagFrets, ...snagFretsTreble]).size;
  if (fretCount === 0) {
    return 'none';
  }
  return fretCount < MIN_WIDESPREAD_FRET_COUNT ? 'isolated' : 'widespread';
}

/** Formats as "no snags" or "5 snags". */
export function formatSnagCount({ snagFrets, snagFretsTreble }: Snags): string {
  const snagCount = snagFrets.length + snagFretsTreble.length;
  return snagCount === 0 ? 'no snags' : formatCount(snagCount, 'snag');
}

/** One line per side, such as "Bass side: 1, 3, 5". */
export function formatSnagSides(snags: Snags): string[] {
  return NECK_SIDES.map(
    ({ key, label }) => `${label}: ${snags[key].join(', ') || 'none'}`,
  );
}

/** An instrument has no recorded place, so any dry place in `places` counts. */
export function formatSnagAdvice(
  extent: SnagExtent,
  places: PlaceHumidity[],
): string {
  const advice = ADVICE[extent];
  if (places.length === 0) {
    return `There are no room readings from the last ${RECENT_HUMIDITY_DAYS} days. ${advice.unknown}`;
  }
  const dryPlace = places.find(place => classifyPlace(place) === 'dry');
  return dryPlace
    ? `${describeHumidity(dryPlace)} ${advice.dry}`
    : `${describeHumidity(places[0])} ${advice.notDry}`;
}
