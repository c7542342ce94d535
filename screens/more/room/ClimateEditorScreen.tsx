import { CommonActions } from '@react-navigation/native';
import {
  useClimateReading,
  usePlaceSummaries,
} from '../../../contexts/queries/climateReadings';
import { QueryScreen } from '../../../controls/QueryScreen';
import { extendPeriod, type ClimateFilter } from '../../../model/climateFilter';
import type { ClimateReading } from '../../../model/climateReading';
import type { ScreenProps } from '../../../routes';
import { ClimateForm } from './ClimateForm';

const FIRST_PLACE = 'Home';

export default function ClimateEditorScreen({
  navigation,
  route,
}: ScreenProps<'ClimateEditor'>) {
  const { filter, readingId } = route.params;
  const readingQuery = useClimateReading(readingId);
  const latestPlace = usePlaceSummaries().data?.at(0)?.place;

  /** Changes the filter of the Room route below, so that it includes the saved reading. */
  function updateRoomFilter({ place, takenAt }: ClimateReading) {
    const newFilter: ClimateFilter = {
      place: filter.place === null ? null : place,
      period: extendPeriod(filter.period, takenAt),
    };
    navigation.dispatch(({ routes, index }) => ({
      ...CommonActions.setParams(newFilter),
      source: routes[index - 1].key,
    }));
  }

  return (
    <QueryScreen title="Reading" query={readingQuery}>
      {reading => (
        <ClimateForm
          reading={reading}
          defaultPlace={filter.place ?? latestPlace ?? FIRST_PLACE}
          onSaved={updateRoomFilter}
        />
      )}
    </QueryScreen>
  );
}
