import { useSettings } from '../../../contexts/settings';
import { Icon } from '../../../controls/Icon';
import { ListRow } from '../../../controls/ListRow';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import {
  HUMIDITY_SPEC,
  type ClimateReading,
} from '../../../model/climateReading';
import { TEMPERATURE_SPECS } from '../../../model/temperature';
import { formatDateTime } from '../../../text/formatDate';
import { formatQuantity } from '../../../text/formatNumber';
import { capitalizeFirst } from '../../../text/formatText';
import { FLAG_APPEARANCES } from './flagAppearance';

const NO_BREAK_SPACE = '\u00a0';

interface ClimateRowProps {
  reading: ClimateReading;
  isPlaceVisible: boolean;
  onPress(): void;
}

export function ClimateRow({
  reading,
  isPlaceVisible,
  onPress,
}: ClimateRowProps) {
  const { tempUnit } = useSettings();
  const { color, icon } = FLAG_APPEARANCES[reading.flag];
  const humidity = formatQuantity(reading.humidityPct, HUMIDITY_SPEC.unit);
  const temperature = formatQuantity(
    reading.tempC,
    TEMPERATURE_SPECS[tempUnit].unit,
  ).replace(' ', NO_BREAK_SPACE);
  const time = formatDateTime(reading.takenAt);
  return (
    <ListRow
      title={`${humidity} · ${temperature}`}
      subtitle={isPlaceVisible ? `${time} · ${reading.place}` : time}
      onPress={onPress}
      trailing={
        <Row>
          <Text variant="button" color={color}>
            {capitalizeFirst(reading.flag)}
          </Text>
          <Icon name={icon} color={color} />
        </Row>
      }
    />
  );
}
