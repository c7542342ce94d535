import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useClimateTrend } from '../../../contexts/queries/climateReadings';
import { Icon } from '../../../controls/Icon';
import { QueryView } from '../../../controls/QueryView';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import { Touchable } from '../../../controls/Touchable';
import { describeClimateTrend } from '../../../model/climateTrend';
import { FLAG_APPEARANCES } from './flagAppearance';

export function TrendLink({ place }: { place: string }) {
  const navigation = useNavigation();
  const trendQuery = useClimateTrend(place);
  return (
    <QueryView query={trendQuery}>
      {trend =>
        trend && (
          <Touchable
            style={styles.link}
            onPress={() =>
              navigation.navigate('Guide', { guideId: 'humidity' })
            }
          >
            <Text
              variant="heading"
              color={FLAG_APPEARANCES[trend.flag].color}
              align="center"
            >
              {describeClimateTrend(trend)}
            </Text>
            <Row style={styles.caption}>
              <Text variant="caption" color="accent" align="center">
                {FLAG_APPEARANCES[trend.flag].guideLabel}
              </Text>
              <Icon name="chevron-right" color="accent" size={18} />
            </Row>
          </Touchable>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center' },
  caption: { gap: 0, maxWidth: '100%' },
});
