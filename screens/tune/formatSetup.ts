import { A4_SPEC } from '../../model/settings';
import { formatQuantity } from '../../text/formatNumber';

interface SavedSetup {
  tuningName: string;
  a4Hz: number;
  capoFret?: number;
}

/** Formats as "Drop D · capo 2 · A4 = 440 Hz". */
export function formatSetup({
  tuningName,
  a4Hz,
  capoFret,
}: SavedSetup): string {
  const capo = capoFret ? ` · capo ${capoFret}` : '';
  return `${tuningName}${capo} · A4 = ${formatQuantity(a4Hz, A4_SPEC.unit)}`;
}
