/** Returns pointer steps for the map in front. An offset is [right, down] in pixels from its centre at this moment. */
export async function getMap(page) {
  const surface = page.getByRole('application').last();
  await surface.scrollIntoViewIfNeeded();
  const scale = page.getByTestId('map-scale').last();
  await scale.waitFor();
  const { x, y, width, height } = await surface.boundingBox();
  const toPagePoint = ([right, down]) => [x + width / 2 + right, y + height / 2 + down];

  return {
    surface,
    scale,
    toPagePoint,
    async tap(...offsets) {
      for (const offset of offsets) await page.touchscreen.tap(...toPagePoint(offset));
    },
    /** Moves one finger per `[startOffset, endOffset]` of `strokes`, all at the same time. */
    async swipe(...strokes) {
      const session = await page.context().newCDPSession(page);
      const stepCount = 20;
      for (let step = 0; step <= stepCount; step += 1) {
        const touchPoints = strokes.map(([start, end], id) => {
          const [pageX, pageY] = toPagePoint(
            start.map((value, axis) => value + ((end[axis] - value) * step) / stepCount),
          );
          return { id, x: pageX, y: pageY };
        });
        await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export const getLegendEntries = (page) => page.getByRole('group', { name: 'Map legend' }).getByRole('checkbox');

export const openLayerSheet = (page) =>
  page
    .getByRole('button', { name: /^Map layer:/ })
    .last()
    .click();

export async function selectLayer(page, title) {
  await openLayerSheet(page);
  await page.getByRole('radio', { name: title, exact: true }).click();
}
