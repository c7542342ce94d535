import { usePlaceSummaries } from '../../../contexts/queries/climateReadings';
import { Button } from '../../../controls/Button';
import { EmptyState } from '../../../controls/EmptyState';
import { QueryView } from '../../../controls/QueryView';
import { Screen } from '../../../controls/Screen';
import { resolveClimateFilter } from '../../../model/climateFilter';
import { STABLE_HUMIDITY_PCT } from '../../../model/climateReading';
import type { ScreenProps } from '../../../routes';
import { FilterPickers, type FilterProps } from './FilterPickers';
import { Timeline } from './Timeline';

const { min, max } = STABLE_HUMIDITY_PCT;
const HELP = `The green band, ${min} to ${max}%, is stable. Below it the air is dry and wood shrinks; above it the air is humid and wood swells. Log a reading at least once a week, and tap one to change or delete it.`;

export default function RoomScreen({ navigation, route }: ScreenProps<'Room'>) {
  const summariesQuery = usePlaceSummaries();
  const summaries = summariesQuery.data ?? [];
  const hasReadings = summaries.length > 0;
  const filter = resolveClimateFilter(route.params ?? {}, summaries);
  const filterProps: FilterProps = {
    places: summaries.map(({ place }) => place),
    filter,
    onFilterChange: navigation.setParams,
  };
  return (
    <Screen
      title="Room"
      help={HELP}
      isScrollable={!hasReadings}
      panel={hasReadings && <FilterPickers {...filterProps} />}
      footer={
        <Button
          type={hasReadings ? 'outline' : 'primary'}
          icon="plus"
          label="Add reading"
          onPress={() => navigation.navigate('ClimateEditor', { filter })}
        />
      }
    >
      <QueryView query={summariesQuery}>
        {() =>
          hasReadings ? (
            <Timeline {...filterProps} />
          ) : (
            <EmptyState
              icon="home-thermometer-outline"
              title="Add your first reading"
              message="Put a hygrometer where your instruments live and log what it shows."
            >
              <Button
                icon="book-open-variant"
                label="Humidity guide"
                onPress={() =>
                  navigation.navigate('Guide', { guideId: 'humidity' })
                }
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
