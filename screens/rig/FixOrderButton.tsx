import { useState } from 'react';
import { useReorderPedals } from '../../contexts/queries/boards';
import { Button } from '../../controls/Button';
import { fixOrder } from '../../model/fixOrder';
import type { Pedal } from '../../model/pedal';
import type { BoardWithPedals } from '../../services/database/boardQueries';

function isSameOrder(first: Pedal[], second: Pedal[]): boolean {
  return (
    first.length === second.length &&
    first.every((pedal, index) => pedal.id === second[index].id)
  );
}

/** Applies the order rules, then offers to undo that until the chain changes again. */
export function FixOrderButton({ board, pedals }: BoardWithPedals) {
  const reorderPedals = useReorderPedals(board.id);
  const [previousOrder, setPreviousOrder] = useState<Pedal[] | null>(null);
  const fixedOrder = fixOrder(pedals);
  const isOrdered = isSameOrder(pedals, fixedOrder);

  function applyFix() {
    setPreviousOrder(pedals);
    reorderPedals(fixedOrder);
  }

  function undoFix(order: Pedal[]) {
    setPreviousOrder(null);
    reorderPedals(order);
  }

  return isOrdered &&
    previousOrder &&
    isSameOrder(pedals, fixOrder(previousOrder)) ? (
    <Button
      icon="undo"
      label="Undo fix"
      onPress={() => undoFix(previousOrder)}
    />
  ) : (
    <Button
      icon="sort"
      label="Fix order"
      disabled={isOrdered}
      onPress={applyFix}
    />
  );
}
