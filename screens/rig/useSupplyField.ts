import { useState } from 'react';
import { useSaveBoard } from '../../contexts/queries/boards';
import { useDiscardGuard } from '../../controls/useDiscardGuard';
import { changeSupply, SUPPLY_SPEC, type Board } from '../../model/board';
import { formatNumberInput } from '../../text/formatNumber';
import { parseNumber } from '../../text/parseNumber';

/**
 * Returns the props of an input that stores each valid value as it is typed,
 * because leaving the screen does not reliably emit a blur event.
 */
export function useSupplyField(board: Board) {
  const saving = useSaveBoard();
  const [text, setText] = useState(
    formatNumberInput(board.supplyMa, SUPPLY_SPEC.unit),
  );
  const [boardAtFocus, setBoardAtFocus] = useState(board);
  const parsed = parseNumber(text, SUPPLY_SPEC);
  const writeError = saving.isError ? 'Not saved. Type it again.' : undefined;
  const error = parsed.status === 'invalid' ? parsed.message : writeError;
  useDiscardGuard(error !== undefined);

  function changeText(nextText: string) {
    setText(nextText);
    const next = parseNumber(nextText, SUPPLY_SPEC);
    if (next.status === 'invalid') {
      // A valid prefix, such as 9999 of 99999, has already been stored.
      saving.mutate({ ...boardAtFocus, name: board.name });
      return;
    }
    const supplyMa = next.status === 'valid' ? next.value : null;
    saving.mutate(changeSupply(board, supplyMa));
  }

  return {
    value: text,
    error,
    onChange: changeText,
    onFocus: () => setBoardAtFocus(board),
  };
}
