import type { ComponentType } from 'react';
import type { FigureId } from '../../../assets/guides/Guide';
import { MeasuringDrawing } from '../../../controls/MeasuringDrawing';
import type { InstrumentKind } from '../../../model/setupRanges';
import { BridgePinDrawing } from './drawings/BridgePinDrawing';
import { FretboardDrawing } from './drawings/FretboardDrawing';
import { NeckShapesDrawing } from './drawings/NeckShapesDrawing';
import { StorageRoomDrawing } from './drawings/StorageRoomDrawing';
import { TieBlockDrawing } from './drawings/TieBlockDrawing';
import { TopShapesDrawing } from './drawings/TopShapesDrawing';
import { TunerPostDrawing } from './drawings/TunerPostDrawing';
import { SetupRangeList } from './SetupRangeList';

export const FIGURES: Record<
  FigureId,
  ComponentType<{ kind: InstrumentKind }>
> = {
  tunerPost: TunerPostDrawing,
  bridgePin: BridgePinDrawing,
  tieBlock: TieBlockDrawing,
  fretboard: FretboardDrawing,
  topShapes: TopShapesDrawing,
  neckShapes: NeckShapesDrawing,
  relief: () => <MeasuringDrawing subject="relief" />,
  action: () => <MeasuringDrawing subject="action" />,
  setupRanges: SetupRangeList,
  storageRoom: StorageRoomDrawing,
};
