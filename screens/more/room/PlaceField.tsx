import { StyleSheet } from 'react-native';
import { usePlaceSummaries } from '../../../contexts/queries/climateReadings';
import type { FieldBinding } from '../../../contexts/useDraft';
import { Button } from '../../../controls/Button';
import { Row } from '../../../controls/Row';
import { TextField } from '../../../controls/TextField';
import { findMatchingPlace, suggestPlaces } from '../../../model/place';
import { spacing } from '../../../theme';

export function PlaceField(binding: FieldBinding<string>) {
  const { data: summaries = [] } = usePlaceSummaries();
  const places = summaries.map(({ place }) => place);
  const matchingPlace = findMatchingPlace(places, binding.value);
  const suggestions = suggestPlaces(places, binding.value);
  return (
    <>
      <TextField
        label="Place"
        hint="A room or a case"
        selectTextOnFocus
        {...binding}
      />
      {suggestions.length > 0 && (
        <Row wrap role="radiogroup" aria-label="Your places">
          {suggestions.map(place => (
            <Button
              key={place}
              role="radio"
              aria-checked={place === matchingPlace}
              icon={place === matchingPlace ? 'check' : undefined}
              label={place}
              style={styles.suggestion}
              onPress={() => binding.onChange(place)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: { maxWidth: '100%', paddingHorizontal: spacing.md },
});
