// A camera is `{x, y, scale}`: the world point at the centre of the view, and pixels per world unit.
import { clampValue } from '@zafral/domain/numbers.js';
import { computeWorldLengthM, fromWorldPoint, toWorldPoint } from './mercator.js';
import { createPixelBox, doBoxesOverlap } from './pixels.js';

const MIN_SCALE = 2 ** 9;
// About 4 cm per pixel at the equator.
const MAX_SCALE = 2 ** 30;
/** Pixels drawn beyond each side of the view, so that a pan reveals content without a redraw. */
export const OVERSCAN = 200;

export function panCamera(camera, [deltaX, deltaY]) {
  return { ...camera, x: camera.x - deltaX / camera.scale, y: clampValue(camera.y - deltaY / camera.scale, 0, 1) };
}

/** Multiplies the scale by `factor`, keeping the ground under the view point `[focusX, focusY]` fixed. */
export function zoomCamera(camera, size, factor, [focusX, focusY] = [size.width / 2, size.height / 2]) {
  const scale = clampValue(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const shift = 1 / camera.scale - 1 / scale;
  return {
    x: camera.x + (focusX - size.width / 2) * shift,
    y: clampValue(camera.y + (focusY - size.height / 2) * shift, 0, 1),
    scale,
  };
}

/** Returns the camera that shows the world `box` as large as possible within `padding` `{top, right, bottom, left}`. */
export function fitCamera(box, size, padding) {
  const width = Math.max(size.width - padding.left - padding.right, size.width / 3);
  const height = Math.max(size.height - padding.top - padding.bottom, size.height / 3);
  const scale = clampValue(
    Math.min(width / (box.right - box.left), height / (box.bottom - box.top)),
    MIN_SCALE,
    MAX_SCALE,
  );
  return {
    x: (box.left + box.right + (padding.right - padding.left) / scale) / 2,
    y: (box.top + box.bottom + (padding.bottom - padding.top) / scale) / 2,
    scale,
  };
}

/** Centres on `position`, and zooms in if a pixel would cover more than `maxMetersPerPixel`. */
export function centerCamera(camera, position, maxMetersPerPixel = Infinity) {
  const [x, y] = toWorldPoint(position);
  return { x, y, scale: clampValue(computeWorldLengthM(position[1]) / maxMetersPerPixel, camera.scale, MAX_SCALE) };
}

/** Returns the style transform that makes a drawing made for `drawnCamera` match `camera`. */
export function computeLayerTransform(drawnCamera, camera) {
  return [
    { translateX: (drawnCamera.x - camera.x) * camera.scale },
    { translateY: (drawnCamera.y - camera.y) * camera.scale },
    { scale: camera.scale / drawnCamera.scale },
  ];
}

/** Creates the conversions between positions, world points and view pixels for one camera and view size. */
export function createViewport(camera, { width, height }, overscan = 0) {
  const { x, y, scale } = camera;
  const center = fromWorldPoint([x, y]);
  // Takes the copy of the world that is nearest to the camera.
  const projectX = (worldX) => (worldX - x - Math.round(worldX - x)) * scale + width / 2;
  const projectY = (worldY) => (worldY - y) * scale + height / 2;
  const drawnArea = { left: -overscan, top: -overscan, right: width + overscan, bottom: height + overscan };

  function projectBox(box) {
    const left = projectX(box.left);
    return { left, top: projectY(box.top), right: left + (box.right - box.left) * scale, bottom: projectY(box.bottom) };
  }

  function toPixel(position) {
    const [worldX, worldY] = toWorldPoint(position);
    return [projectX(worldX), projectY(worldY)];
  }

  return {
    camera,
    width,
    height,
    center,
    drawnArea,
    metersPerPixel: computeWorldLengthM(center[1]) / scale,
    projectX,
    projectY,
    projectBox,
    toPixel,
    toPosition: ([pixelX, pixelY]) =>
      fromWorldPoint([x + (pixelX - width / 2) / scale, y + (pixelY - height / 2) / scale]),
    isBoxDrawn: (box) => doBoxesOverlap(projectBox(box), drawnArea),
    isPixelDrawn: (pixel) => doBoxesOverlap(createPixelBox(pixel, 0, 0), drawnArea),
  };
}
