import { useState } from 'react';
import { GUIDES } from '../../../assets/guides/guides';
import { useIsScreenActive } from '../../../contexts/useIsScreenActive';
import { useKeepAwake } from '../../../contexts/useKeepAwake';
import { useSelection } from '../../../contexts/useSelection';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import { Screen } from '../../../controls/Screen';
import {
  getInstrumentKind,
  INSTRUMENT_KINDS,
  type InstrumentKind,
} from '../../../model/setupRanges';
import type { ScreenProps } from '../../../routes';
import { ArticleView } from './ArticleView';
import { KIND_LABELS } from './kindLabels';

const KIND_OPTIONS = INSTRUMENT_KINDS.map(kind => ({
  value: kind,
  label: KIND_LABELS[kind],
}));

export default function GuideScreen({ route }: ScreenProps<'Guide'>) {
  const guide = GUIDES[route.params.guideId];
  const { instrument } = useSelection();
  const [selectedKind, setSelectedKind] = useState<InstrumentKind | null>(null);
  const instrumentKind = instrument && getInstrumentKind(instrument);
  const kind = selectedKind ?? instrumentKind ?? 'steelString';
  // A step can outlast the screen timeout while both hands are on the instrument.
  useKeepAwake(useIsScreenActive());
  return (
    <Screen
      title={guide.title}
      panel={
        <PickerTrigger
          icon="guitar-electric"
          label="Kind of instrument"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setSelectedKind}
        />
      }
    >
      <ArticleView guide={guide} kind={kind} />
    </Screen>
  );
}
