import { useRef, useState } from 'react';
import type { FieldBinding } from '../../../contexts/useDraft';
import { NumberField } from '../../../controls/NumberField';
import { BPM_SPEC } from '../../../model/tempo';
import { formatNumberInput } from '../../../text/formatNumber';
import { parseNumber } from '../../../text/parseNumber';

// "1" and "12" are out of range, but are prefixes of "120".
const INCOMPLETE_TEMPO = /^\d{1,2}$/;

/** Reports a tempo on every keystroke. Invalid text reports the tempo from before the edit. */
export function TempoField({ value, onChange }: FieldBinding<number | null>) {
  const [text, setText] = useState(formatNumberInput(value, BPM_SPEC.unit));
  const [isFocused, setIsFocused] = useState(false);
  const tempoAtFocusRef = useRef(value);
  const parsed = parseNumber(text, BPM_SPEC);
  const isIncomplete = isFocused && INCOMPLETE_TEMPO.test(text);

  function startEditing() {
    setIsFocused(true);
    tempoAtFocusRef.current = value;
  }

  function changeText(newText: string) {
    setText(newText);
    const result = parseNumber(newText, BPM_SPEC);
    if (result.status === 'invalid') {
      // Otherwise typing "350" would leave its valid prefix, 35, stored.
      onChange(tempoAtFocusRef.current);
    } else {
      onChange(result.status === 'valid' ? result.value : null);
    }
  }

  return (
    <NumberField
      label="Tempo"
      spec={BPM_SPEC}
      value={text}
      error={
        parsed.status === 'invalid' && !isIncomplete
          ? parsed.message
          : undefined
      }
      onChange={changeText}
      onFocus={startEditing}
      onBlur={() => setIsFocused(false)}
    />
  );
}
