import type { InstrumentKind } from '../../../model/setupRanges';

export const KIND_LABELS: Record<InstrumentKind, string> = {
  electric: 'Electric guitar',
  steelString: 'Steel-string acoustic',
  classical: 'Classical guitar',
  bass: 'Bass',
};
