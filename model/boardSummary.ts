import type { Board } from './board';
import {
  computeTotalMa,
  formatHeadroom,
  formatVoltageSubtotals,
} from './boardPower';
import { CURRENT_SOURCE_LABELS, type PedalDetails } from './pedal';

function formatPedalLine(pedal: PedalDetails, index: number): string {
  const sourceLabel = CURRENT_SOURCE_LABELS[pedal.currentSource];
  const line = `${index + 1}. ${pedal.name}: ${pedal.category}, ${pedal.voltage} V, ${pedal.currentMa} mA`;
  return sourceLabel ? `${line} (${sourceLabel})` : line;
}

/** Formats a board as plain text, for the share sheet and the chat attachment. */
export function formatBoardSummary(
  board: Board,
  pedals: readonly PedalDetails[],
): string {
  const totalMa = computeTotalMa(pedals);
  const subtotals = formatVoltageSubtotals(pedals);
  const lines = [
    `Pedalboard: ${board.name}`,
    '',
    pedals.length > 0 ? 'From guitar to amp:' : 'No pedals yet.',
    ...pedals.map(formatPedalLine),
    '',
    `Total draw: ${totalMa} mA. ${formatHeadroom(totalMa, board.supplyMa)}.`,
  ];
  if (board.isSupplyEstimated) {
    lines.push('The supply size is the assistant’s estimate.');
  }
  if (subtotals) {
    lines.push(`${subtotals}. These need separate outputs.`);
  }
  return lines.join('\n');
}
