export interface SingleReading {
  frequencyHz: number;
  /** False once the note has died and the last value is being held. */
  isLive: boolean;
  /** True when the attack has passed and the pitch is steady. */
  isSettled: boolean;
  /** The time from the pluck to this measurement. */
  ageSeconds: number;
  /** Increases with each pluck or change of note. */
  pluckCount: number;
}

/** `incomplete` means that the last strum had too few open strings; no offset is given. */
export type StrumStatus = 'idle' | 'measuring' | 'final' | 'incomplete';

export interface ActiveString {
  index: number;
  isSettled: boolean;
}

export interface StrumReading {
  status: StrumStatus;
  /** The offset of each string from its target; null when unheard or inseparable. */
  cents: readonly (number | null)[];
  /** The string that is sounding alone, whose entry in `cents` is live. */
  activeString: ActiveString | null;
}
