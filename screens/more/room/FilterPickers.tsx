import type { Option } from '../../../controls/Option';
import { PickerRow } from '../../../controls/PickerRow';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import {
  CLIMATE_PERIODS,
  type ClimateFilter,
  type ClimatePeriod,
} from '../../../model/climateFilter';

const PERIOD_LABELS: Record<ClimatePeriod, string> = {
  twoWeeks: '2 weeks',
  month: '1 month',
  threeMonths: '3 months',
  year: '1 year',
  all: 'All time',
};

const PERIOD_OPTIONS = CLIMATE_PERIODS.map(period => ({
  value: period,
  label: PERIOD_LABELS[period],
}));

function createPlaceOptions(places: string[]): Option<string | null>[] {
  const options = places.map(place => ({ value: place, label: place }));
  return places.length > 1
    ? [{ value: null, label: 'All places' }, ...options]
    : options;
}

export interface FilterProps {
  /** Sorted by latest reading, newest first. */
  places: string[];
  filter: ClimateFilter;
  onFilterChange(changes: Partial<ClimateFilter>): void;
}

export function FilterPickers({ places, filter, onFilterChange }: FilterProps) {
  return (
    <PickerRow>
      <PickerTrigger
        icon="home-outline"
        label="Show place"
        options={createPlaceOptions(places)}
        value={filter.place}
        onChange={place => onFilterChange({ place })}
      />
      <PickerTrigger
        icon="calendar-range"
        label="Show period"
        options={PERIOD_OPTIONS}
        value={filter.period}
        onChange={period => onFilterChange({ period })}
      />
    </PickerRow>
  );
}
