import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { useSelection } from '../../../contexts/useSelection';
import { ChordDiagram } from '../../../controls/ChordDiagram';
import { ListRow } from '../../../controls/ListRow';
import { Notice } from '../../../controls/Notice';
import { formatChord, type Chord } from '../../../theory/chords';
import { createBestShapeLookup } from '../../../theory/chordShapes';
import {
  findScalesForChord,
  formatScale,
  spellScale,
} from '../../../theory/scales';

function ShapeAndScales(chord: Chord) {
  const navigation = useNavigation();
  const { accidentals } = useSettings();
  const { tuning } = useSelection();
  const getBestShape = useMemo(() => createBestShapeLookup(tuning), [tuning]);
  const shape = getBestShape(chord);
  const name = formatChord(chord, accidentals);
  return (
    <>
      {shape ? (
        <ChordDiagram chord={chord} shape={shape} tuning={tuning} />
      ) : (
        <Notice
          type="info"
          title="No playable shape"
          message={`One hand can’t reach ${name} in ${tuning.name} tuning.`}
        />
      )}
      <View>
        {findScalesForChord(chord).map(scale => (
          <ListRow
            key={scale.type}
            title={formatScale(scale, accidentals)}
            subtitle={spellScale(scale, accidentals)
              .map(tone => tone.name)
              .join(' ')}
            onPress={() => navigation.navigate('Fretboard', { scale })}
          />
        ))}
        {shape && (
          <ListRow
            icon="guitar-electric"
            title={`More shapes for ${name}`}
            subtitle={`${tuning.name} tuning`}
            onPress={() => navigation.navigate('Fretboard', { chord })}
          />
        )}
      </View>
    </>
  );
}

/** Takes the chord's fields as props, so a change of confidence alone does not redraw it. */
export const ChordDetails = memo(ShapeAndScales);
