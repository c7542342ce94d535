import { useState } from 'react';
import { Button } from '../../controls/Button';
import { Notice } from '../../controls/Notice';
import { formatVoltageSubtotals } from '../../model/boardPower';
import { findOrderTips } from '../../model/orderTips';
import type { Pedal } from '../../model/pedal';

// A long list of tips would push Fix order several screens below the chain.
const COLLAPSED_TIP_COUNT = 4;

export function BoardNotices({ pedals }: { pedals: Pedal[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const tips = findOrderTips(pedals);
  const visibleTips = isExpanded ? tips : tips.slice(0, COLLAPSED_TIP_COUNT);
  const subtotals = formatVoltageSubtotals(pedals);
  return (
    <>
      {visibleTips.map(tip => (
        <Notice
          key={tip.pedalId}
          type="tip"
          title={tip.title}
          message={tip.text}
        />
      ))}
      {visibleTips.length < tips.length && (
        <Button
          icon="chevron-down"
          label={`Show all ${tips.length} tips`}
          onPress={() => setIsExpanded(true)}
        />
      )}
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
