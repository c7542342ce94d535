import type { Beat, ClickSettings } from '../audio/rhythm/clickTimeline';
import { getBeatUnit, type BeatUnit, type Meter } from '../audio/rhythm/meter';
import { computeRampBpm, type Ramp } from '../audio/rhythm/ramp';
import { formatCount, formatSigned } from './formatNumber';
import { formatSubdivision } from './subdivision';

const BEAT_UNIT_LABELS: Record<BeatUnit, string> = {
  quarter: 'quarter notes',
  eighth: 'eighth notes',
  dottedQuarter: 'dotted quarters',
};

export function formatBeatUnit(meter: Meter): string {
  return BEAT_UNIT_LABELS[getBeatUnit(meter)];
}

/** Formats as "100 to 120 BPM, +5 every 2 bars". */
export function formatRamp({
  startBpm,
  endBpm,
  stepBpm,
  barsPerStep,
}: Ramp): string {
  const step = formatSigned(endBpm < startBpm ? -stepBpm : stepBpm);
  const interval = barsPerStep === 1 ? 'bar' : `${barsPerStep} bars`;
  return `${startBpm} to ${endBpm} BPM, ${step} every ${interval}`;
}

/** Formats as "Bar 3", followed by the ramp's next change if there is a ramp. */
export function formatProgress(
  { barIndex, bpm }: Beat,
  ramp: Ramp | null,
): string {
  const position = `Bar ${barIndex + 1}`;
  if (!ramp) {
    return position;
  }
  if (bpm === ramp.endBpm) {
    return `${position} · holding ${bpm}`;
  }
  const remainingBarCount = ramp.barsPerStep - (barIndex % ramp.barsPerStep);
  const nextBpm = computeRampBpm(ramp, barIndex + remainingBarCount);
  return `${position} · ${nextBpm} in ${formatCount(remainingBarCount, 'bar')}`;
}

export function formatClickSettings({
  bpm,
  meter,
  subdivision,
  ramp,
}: ClickSettings): string {
  const tempo = ramp ? formatRamp(ramp) : `${bpm} BPM`;
  return `${tempo} · ${meter} · ${formatSubdivision(subdivision, meter)}`;
}
