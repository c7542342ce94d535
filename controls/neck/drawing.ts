import type { ColorName } from '../../theme';

export interface Point {
  x: number;
  y: number;
}

export interface Segment {
  from: Point;
  to: Point;
  width: number;
  color: ColorName;
  isDashed?: boolean;
}

export interface Dot {
  center: Point;
  radius: number;
  color: ColorName;
  isOutlined?: boolean;
  isSquare?: boolean;
}

export interface Label {
  center: Point;
  text: string;
  fontSize: number;
  color: ColorName;
}

/** Painted in this order: inlays, segments, dots, labels. */
export interface Drawing {
  inlays: Dot[];
  segments: Segment[];
  dots: Dot[];
  labels: Label[];
}
