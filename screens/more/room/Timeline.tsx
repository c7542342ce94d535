import { useNavigation } from '@react-navigation/native';
import { useClimateReadingPages } from '../../../contexts/queries/climateReadings';
import { Button } from '../../../controls/Button';
import { EmptyState } from '../../../controls/EmptyState';
import { RecordList } from '../../../controls/RecordList';
import { Row } from '../../../controls/Row';
import { ClimateRow } from './ClimateRow';
import type { FilterProps } from './FilterPickers';
import { HumidityChart } from './HumidityChart';
import { PlaceTile } from './PlaceTile';
import { TrendLink } from './TrendLink';

const MAX_TILE_COUNT = 8;

function TimelineHeader({ places, filter, onFilterChange }: FilterProps) {
  // One line through several places would show swings that no place had.
  if (filter.place === null) {
    return (
      <Row wrap>
        {places.slice(0, MAX_TILE_COUNT).map(place => (
          <PlaceTile
            key={place}
            place={place}
            onPress={() => onFilterChange({ place })}
          />
        ))}
      </Row>
    );
  }
  return (
    <>
      <TrendLink place={filter.place} />
      <HumidityChart filter={filter} />
    </>
  );
}

export function Timeline(props: FilterProps) {
  const { filter, onFilterChange } = props;
  const navigation = useNavigation();
  const readingsQuery = useClimateReadingPages(filter);
  return (
    <RecordList
      query={readingsQuery}
      header={<TimelineHeader {...props} />}
      renderItem={reading => (
        <ClimateRow
          reading={reading}
          isPlaceVisible={filter.place === null}
          onPress={() =>
            navigation.navigate('ClimateEditor', {
              filter,
              readingId: reading.id,
            })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title="No readings in this period"
        >
          <Button
            label="Show all time"
            onPress={() => onFilterChange({ period: 'all' })}
          />
        </EmptyState>
      }
    />
  );
}
