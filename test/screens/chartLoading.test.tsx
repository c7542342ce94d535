import { fireEvent, screen } from '@testing-library/react-native';
import { buildInstrument } from '../support/records';
import { flushUpdates, pressButton, renderApp } from '../support/renderApp';
import { buildTuningReading } from '../support/tuningRecords';

// Jest runs each factory when its module is first evaluated.
const mockEvaluatedPackages = new Set<string>();
jest.mock('echarts/core', () => {
  mockEvaluatedPackages.add('echarts');
  return jest.requireActual('echarts/core');
});
jest.mock('@wuba/react-native-echarts', () => {
  mockEvaluatedPackages.add('@wuba/react-native-echarts');
  return jest.requireActual('@wuba/react-native-echarts');
});

test('chart packages load with the first chart, not with Tune', async () => {
  await renderApp({
    records: {
      instruments: [buildInstrument()],
      tuningReadings: [buildTuningReading([0, 0, 0, 0, 0, 0])],
    },
  });
  await screen.findByRole('button', { name: 'Tuning history' });
  expect(mockEvaluatedPackages).toEqual(new Set());

  await pressButton('Tuning history');
  fireEvent(await screen.findByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
  await flushUpdates();

  expect(mockEvaluatedPackages).toEqual(
    new Set(['echarts', '@wuba/react-native-echarts']),
  );
});
