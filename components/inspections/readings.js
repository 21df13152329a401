// Each function returns the text of its readings by their label's key in the locale. A missing reading is falsy.

export const describeCandelilla = (sample, { t, format: { formatNumber } }) => ({
  stemsSampled: formatNumber(sample.stemsSampled),
  stemsWithSpittle: formatNumber(sample.stemsWithSpittle),
  nymphs: formatNumber(sample.nymphs),
  adultsPerTrap: sample.adultsPerTrap !== null && formatNumber(sample.adultsPerTrap),
  damageGrade: `${sample.damageGrade} · ${t(`vocabulary:damageGrade.${sample.damageGrade}`)}`,
});

export const describeWaterStress = (reading, { t }) => ({
  leafRolling: `${reading.leafRolling} · ${t(`vocabulary:leafRolling.${reading.leafRolling}`)}`,
  soilMoisture: t(`vocabulary:soilMoisture.${reading.soilMoisture}`),
  wiltingHour: reading.wiltingHour,
});
