import { clamp } from '../../audio/statistics';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 16;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Maps image pixels to the layout points of the view that displays the image. */
export interface Viewport {
  imageSize: Size;
  viewSize: Size;
  /** At MIN_ZOOM the whole image fits in the view. */
  zoom: number;
  /** The image point at the center of the view. */
  center: Point;
}

export function getCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

export function clampPoint({ x, y }: Point, { width, height }: Size): Point {
  return { x: clamp(x, 0, width), y: clamp(y, 0, height) };
}

/** Layout points per image pixel. */
export function computeScale({ imageSize, viewSize, zoom }: Viewport): number {
  return (
    zoom *
    Math.min(
      viewSize.width / imageSize.width,
      viewSize.height / imageSize.height,
    )
  );
}

export function toViewPoint(imagePoint: Point, viewport: Viewport): Point {
  const scale = computeScale(viewport);
  const viewCenter = getCenter(viewport.viewSize);
  return {
    x: viewCenter.x + (imagePoint.x - viewport.center.x) * scale,
    y: viewCenter.y + (imagePoint.y - viewport.center.y) * scale,
  };
}

export function toImagePoint(viewPoint: Point, viewport: Viewport): Point {
  const scale = computeScale(viewport);
  const viewCenter = getCenter(viewport.viewSize);
  return {
    x: viewport.center.x + (viewPoint.x - viewCenter.x) / scale,
    y: viewport.center.y + (viewPoint.y - viewCenter.y) / scale,
  };
}

export function isPointVisible(imagePoint: Point, viewport: Viewport): boolean {
  const viewPoint = toViewPoint(imagePoint, viewport);
  // Rounding keeps a point on the edge visible despite floating-point error.
  const x = Math.round(viewPoint.x);
  const y = Math.round(viewPoint.y);
  const { width, height } = viewport.viewSize;
  return x >= 0 && y >= 0 && x <= Math.ceil(width) && y <= Math.ceil(height);
}

function clampCenterCoordinate(
  coordinate: number,
  imageLengthPx: number,
  visibleLengthPx: number,
): number {
  const marginPx = Math.min(visibleLengthPx, imageLengthPx) / 2;
  return clamp(coordinate, marginPx, imageLengthPx - marginPx);
}

/** Centers the view as near to `imagePoint` as the image's edges allow. */
export function centerViewport(
  viewport: Viewport,
  imagePoint: Point,
): Viewport {
  const { imageSize, viewSize } = viewport;
  const scale = computeScale(viewport);
  const center = {
    x: clampCenterCoordinate(
      imagePoint.x,
      imageSize.width,
      viewSize.width / scale,
    ),
    y: clampCenterCoordinate(
      imagePoint.y,
      imageSize.height,
      viewSize.height / scale,
    ),
  };
  return { ...viewport, center };
}

/** Moves the image by `offset` layout points. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const scale = computeScale(viewport);
  return centerViewport(viewport, {
    x: viewport.center.x - offset.x / scale,
    y: viewport.center.y - offset.y / scale,
  });
}

/** Multiplies the zoom by `factor`. The image stays fixed at the view point `focalPoint`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
): Viewport {
  const zoomed = {
    ...viewport,
    zoom: clamp(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM),
  };
  const displacedPoint = toViewPoint(
    toImagePoint(focalPoint, viewport),
    zoomed,
  );
  return panViewport(zoomed, {
    x: focalPoint.x - displacedPoint.x,
    y: focalPoint.y - displacedPoint.y,
  });
}

/** Moves along the unit vector `direction` by one layout point, and by at least one image pixel. */
export function nudgePoint(
  imagePoint: Point,
  direction: Point,
  viewport: Viewport,
): Point {
  const stepPx = Math.max(1, 1 / computeScale(viewport));
  return {
    x: imagePoint.x + direction.x * stepPx,
    y: imagePoint.y + direction.y * stepPx,
  };
}
