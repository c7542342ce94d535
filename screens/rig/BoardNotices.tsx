import { Notice } from '../../controls/Notice';
import { formatVoltageSubtotals } from '../../model/boardPower';
import { findOrderTips } from '../../model/orderTips';
import type { Pedal } from '../../model/pedal';

export function BoardNotices({ pedals }: { pedals: Pedal[] }) {
  const subtotals = formatVoltageSubtotals(pedals);
  return (
    <>
      {findOrderTips(pedals).map(tip => (
        <Notice
          key={tip.pedalId}
          type="tip"
          title={tip.title}
          message={tip.text}
        />
      ))}
      {subtotals ? (
        <Notice
          type="warning"
          title="Mixed voltages need separate outputs"
          message={subtotals}
        />
      ) : null}
      {pedals.some(pedal => pedal.currentSource === 'assistant') && (
        <Notice
          type="info"
          title="Includes the assistant’s estimates"
          message="Check the voltage and draw on each pedal’s label before you power it."
        />
      )}
    </>
  );
}
