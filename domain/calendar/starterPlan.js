import { ANCHORS } from '../records/enums.js';

// Each activity lists its offsets in days, by anchor.
const STARTER_ACTIVITIES = {
  subsoiling: { taskType: 'mechanical', planting: [-45], cut: [12] },
  harrowing: { taskType: 'mechanical', planting: [-20] },
  furrowing: { taskType: 'mechanical', planting: [-3] },
  trashLining: { taskType: 'mechanical', cut: [5] },
  baseFertiliser: { taskType: 'fertilisation', planting: [0], cut: [25] },
  firstIrrigation: { taskType: 'irrigation', planting: [1], cut: [15] },
  preEmergenceHerbicide: { taskType: 'application', planting: [9], cut: [18] },
  gapFilling: { taskType: 'other', planting: [40], cut: [30] },
  nitrogen: { taskType: 'fertilisation', planting: [45, 90], cut: [60] },
  postEmergenceHerbicide: { taskType: 'application', planting: [60], cut: [55] },
  hillingUp: { taskType: 'mechanical', planting: [90], cut: [65] },
  parasitoidRelease: { taskType: 'other', planting: [105], cut: [105] },
  ripener: { taskType: 'application', next_cut: [-42] },
  lastIrrigation: { taskType: 'irrigation', next_cut: [-40] },
  yieldEstimate: { taskType: 'other', next_cut: [-30] },
};

/**
 * Returns the template items of the example plan; `getTitle(activityName)` supplies their text. Every copy has the same
 * item ids, so a field keeps its decisions when it moves between two templates that began as the example.
 */
export const createStarterItems = (getTitle) =>
  Object.entries(STARTER_ACTIVITIES).flatMap(([activityName, activity]) =>
    ANCHORS.flatMap((anchor) =>
      (activity[anchor] ?? []).map((offsetDays, index) => ({
        itemId: `${activityName}-${anchor}-${index + 1}`,
        anchor,
        offsetDays,
        taskType: activity.taskType,
        title: getTitle(activityName),
      })),
    ),
  );
