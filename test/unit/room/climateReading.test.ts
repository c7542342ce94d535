import fc from 'fast-check';
import {
  classifyHumidity,
  climateReadingSchema,
  createClimateDraftSchema,
} from '../../../model/climateReading';
import { TEMPERATURE_SPECS } from '../../../model/temperature';
import { formatNumberInput } from '../../../text/formatNumber';
import { buildClimateReading } from '../../support/climateReadings';

fc.configureGlobal({ seed: 8 });

function parseDraft(changes, tempUnit = 'celsius') {
  return createClimateDraftSchema(tempUnit).safeParse({
    humidityPct: '45',
    tempC: '21',
    takenAt: 1,
    place: 'Home',
    ...changes,
  });
}

test.each([
  [0, 'dry'],
  [39.9, 'dry'],
  [40, 'stable'],
  [55, 'stable'],
  [55.1, 'humid'],
  [100, 'humid'],
])('humidity %d is classified as %s', (humidityPct, expected) => {
  expect(classifyHumidity(humidityPct)).toBe(expected);
});

test('the record schema rejects a flag that contradicts the humidity', () => {
  const reading = {
    ...buildClimateReading({ humidityPct: 35 }),
    flag: 'humid',
  };
  expect(climateReadingSchema.safeParse(reading).success).toBe(false);
});

test.each([
  ['0', 0],
  ['100', 100],
  [' 45,5 % ', 45.5],
  ['48% RH', 48],
])('humidity input %j is parsed as %d', (humidityPct, expected) => {
  expect(parseDraft({ humidityPct }).data.humidityPct).toBe(expected);
});

test.each(['120', '100.01', '-1', '', 'damp', '1e1', '21 °C'])(
  'humidity input %j is rejected with the valid range',
  humidityPct => {
    expect(parseDraft({ humidityPct }).error.issues).toMatchObject([
      { path: ['humidityPct'], message: expect.stringContaining('0 to 100%') },
    ]);
  },
);

test.each([
  ['-20', 'celsius', -20],
  ['−5,5', 'celsius', -5.5],
  ['21°', 'celsius', 21],
  ['68 F', 'celsius', 20],
  ['68°', 'fahrenheit', 20],
  ['-4', 'fahrenheit', -20],
  ['122', 'fahrenheit', 50],
  ['21ºC', 'fahrenheit', 21],
])(
  'temperature input %j in a %s field is stored as %d °C',
  (tempC, tempUnit, expected) => {
    expect(parseDraft({ tempC }, tempUnit).data.tempC).toBe(expected);
  },
);

test.each([
  ['50.1', 'celsius', 'Enter −20 to 50 °C.'],
  ['-20.1', 'celsius', 'Enter −20 to 50 °C.'],
  ['122.1', 'fahrenheit', 'Enter −4 to 122 °F.'],
  ['-10', 'fahrenheit', 'Enter −4 to 122 °F.'],
])(
  'temperature input %j in a %s field is out of range',
  (tempC, tempUnit, message) => {
    expect(parseDraft({ tempC }, tempUnit).error.issues).toMatchObject([
      { message },
    ]);
  },
);

test('a tenth of a degree Fahrenheit survives storage in Celsius', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40, max: 1220 }), tenths => {
      const input = String(tenths / 10);
      const { tempC } = parseDraft({ tempC: input }, 'fahrenheit').data;
      expect(formatNumberInput(tempC, TEMPERATURE_SPECS.fahrenheit.unit)).toBe(
        input,
      );
    }),
  );
});

test('a place of only white space is rejected', () => {
  expect(parseDraft({ place: ' \u200b\u00a0' }).error.issues).toMatchObject([
    { path: ['place'] },
  ]);
});
