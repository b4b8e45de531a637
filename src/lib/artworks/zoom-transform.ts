export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

export type Size = { width: number; height: number };
/** Measured from the centre of the viewport. */
export type Point = { x: number; y: number };
/** The image is scaled about its centre, which then lies at `x`, `y`. */
export type ZoomTransform = Point & { scale: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: MIN_SCALE, x: 0, y: 0 };

/** Returns the largest size with the aspect ratio of `image` that fits in `bounds`. */
export function fitSize(image: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Multiplies the scale by `factor`, keeping the part of the image under `focus` where it is. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, MIN_SCALE), MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  return {
    scale,
    x: focus.x + (transform.x - focus.x) * appliedFactor,
    y: focus.y + (transform.y - focus.y) * appliedFactor,
  };
}

/** Limits the translation, so that no edge of `image` can be dragged into `viewport`. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  image: Size,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (image.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * scale - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
