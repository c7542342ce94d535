import { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';
import { init, use as registerExtension } from 'echarts/core';
// Metro does not tree-shake, so each part is imported by its own path.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markArea';
import { useEffect, useRef } from 'react';
import { usePalette } from '../../contexts/theme';
import { buildChartOption, type ChartData } from './chartOption';

registerExtension(SVGRenderer);

interface ChartPlotProps extends ChartData {
  width: number;
  height: number;
}

export default function ChartPlot({
  points,
  band: { min, max },
  width,
  height,
}: ChartPlotProps) {
  const palette = usePalette();
  const surfaceRef = useRef(null);

  useEffect(() => {
    const chart = init(surfaceRef.current, null, {
      renderer: 'svg',
      width,
      height,
    });
    chart.setOption(buildChartOption({ points, band: { min, max } }, palette));
    return () => chart.dispose();
  }, [points, min, max, palette, width, height]);

  return <SvgChart ref={surfaceRef} handleGesture={false} />;
}
