import { capitalizeFirst, formatList } from '../text/formatText';
import type { Pedal, PedalCategory } from './pedal';

type ChainPedal = Pick<Pedal, 'id' | 'name' | 'category'>;

interface OrderTip {
  /** The pedal that the tip advises moving. It has at most one tip. */
  pedalId: string;
  title: string;
  text: string;
}

/** Forbids the `conflicts` categories on one `side` of a pedal. */
interface OrderRule {
  side: 'before' | 'after';
  conflicts: PedalCategory[];
  getReason(conflicts: PedalCategory[]): string;
  destination: string;
}

const TONE_CATEGORIES: PedalCategory[] = [
  'filter',
  'compressor',
  'pitch',
  'drive',
  'modulation',
  'other',
];

function createAmbienceRule(sound: string): OrderRule {
  return {
    side: 'after',
    conflicts: TONE_CATEGORIES,
    getReason: conflicts =>
      conflicts.includes('drive')
        ? `The drive will distort the ${sound}.`
        : `Whatever follows reshapes the ${sound} as well as your playing.`,
    destination: 'towards the end',
  };
}

/** Each misordered pair of categories matches exactly one rule. */
const ORDER_RULES: Partial<Record<PedalCategory, OrderRule>> = {
  tuner: {
    side: 'before',
    conflicts: [...TONE_CATEGORIES, 'delay', 'reverb', 'looper'],
    getReason: () => 'A tuner tracks best on the guitar’s clean signal.',
    destination: 'to the front',
  },
  compressor: {
    side: 'before',
    conflicts: ['drive'],
    getReason: () => 'The compressor will turn up the drive’s hiss.',
    destination: 'ahead of the drive',
  },
  modulation: {
    side: 'after',
    conflicts: ['drive'],
    getReason: () => 'The drive will smear the modulation’s movement.',
    destination: 'after the drive',
  },
  delay: createAmbienceRule('repeats'),
  reverb: createAmbienceRule('reverb tail'),
  looper: {
    side: 'after',
    conflicts: [...TONE_CATEGORIES, 'delay', 'reverb'],
    getReason: () => 'Switching a later pedal changes the loop you recorded.',
    destination: 'to the very end',
  },
};

function formatCategories(categories: PedalCategory[]): string {
  return formatList(
    categories.map(category =>
      category === 'other' ? 'another pedal' : category,
    ),
  );
}

function formatTitle(earlier: PedalCategory[], later: PedalCategory[]) {
  const verb = earlier.length === 1 ? 'comes' : 'come';
  return capitalizeFirst(
    `${formatCategories(earlier)} ${verb} before ${formatCategories(later)}`,
  );
}

/** Returns one tip per misplaced pedal, naming every category that it conflicts with. */
export function findOrderTips(pedals: readonly ChainPedal[]): OrderTip[] {
  return pedals.flatMap((pedal, index) => {
    const rule = ORDER_RULES[pedal.category];
    if (!rule) {
      return [];
    }
    const isBefore = rule.side === 'before';
    const others = isBefore ? pedals.slice(0, index) : pedals.slice(index + 1);
    const conflicts = [...new Set(others.map(other => other.category))].filter(
      category => rule.conflicts.includes(category),
    );
    if (conflicts.length === 0) {
      return [];
    }
    return {
      pedalId: pedal.id,
      title: isBefore
        ? formatTitle(conflicts, [pedal.category])
        : formatTitle([pedal.category], conflicts),
      text: `${rule.getReason(conflicts)} Move ${pedal.name} ${rule.destination}.`,
    };
  });
}
