export const GUIDE_IDS = [
  'string-changes',
  'fretboard-conditioning',
  'humidity',
  'seasonal-setup',
  'safe-storage',
] as const;

export type GuideId = (typeof GUIDE_IDS)[number];

/** A kind of instrument that the guides have instructions for. */
export type GuideKind = 'electric' | 'steelString' | 'classical' | 'bass';

export type FigureId =
  | 'tunerPost'
  | 'bridgePin'
  | 'tieBlock'
  | 'fretboard'
  | 'topShapes'
  | 'neckShapes'
  | 'relief'
  | 'action'
  | 'setupRanges'
  | 'storageRoom';

export type LinkId =
  | 'tuner'
  | 'intonation'
  | 'baseline'
  | 'photoEstimate'
  | 'snagTest'
  | 'symptoms'
  | 'room';

export interface KindRestriction {
  /** Omitted when the item applies to every kind. */
  kinds?: GuideKind[];
}

interface GuideTool extends KindRestriction {
  name: string;
}

interface GuideParagraph extends KindRestriction {
  title: string;
  text: string;
}

export interface GuideStep extends GuideParagraph {
  figure?: FigureId;
  links?: LinkId[];
  relatedGuide?: GuideId;
}

/** Quantities that depend on the app's rules or on the unit settings, formatted for prose. */
export interface GuideQuantities {
  minHumidity: string;
  maxHumidity: string;
  formatTemperature(tempC: number): string;
  /** Rounds to whole centimeters or half inches. */
  formatDistance(lengthMm: number): string;
}

export interface GuideArticle {
  introduction: string;
  tools: GuideTool[];
  cautions: GuideParagraph[];
  steps: GuideStep[];
  differences: Record<GuideKind, string>;
  /** Symptoms that need a repairer. */
  repairSigns: string[];
}

export interface Guide {
  title: string;
  summary: string;
  duration: string;
  frequency: string;
  buildArticle(quantities: GuideQuantities): GuideArticle;
}
