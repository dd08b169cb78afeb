import isDeepEqual from 'fast-deep-equal';
import { sortBy, sumBy } from '../collections/collections.js';
import { getBarWeightKg, listPlateWeightsKg } from '../lifting/loads.js';
import { formatNumber } from '../numbers/numberText.js';
import { formatLoad } from '../sessions/loadText.js';
import { convertFromKg, convertToKg } from '../units/units.js';

const PLATE_CHOICES = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 0.5],
};
const TOLERANCE_KG = 0.01;

/** Returns the sizes to choose from: the usual ones of the athlete's unit, and any other that they have. */
export function listPlateChoicesKg(profile) {
  const { weightUnit } = profile;
  const ownWeightsKg = listPlateWeightsKg(profile);
  const otherWeightsKg = PLATE_CHOICES[weightUnit]
    .map((weight) => convertToKg(weight, weightUnit))
    .filter((weightKg) => ownWeightsKg.every((ownKg) => Math.abs(ownKg - weightKg) > TOLERANCE_KG));
  return sortBy([...ownWeightsKg, ...otherWeightsKg], (kg) => -kg);
}

/** Returns the profile changes for `equipment`. A standard bar or set is null, so it follows a change of unit. */
export function omitStandardEquipment({ barWeightKg, plateWeightsKg }, weightUnit) {
  const standardPlatesKg = listPlateWeightsKg({ weightUnit });
  const hasStandardPlates = isDeepEqual(
    listPlateWeightsKg({ plateWeightsKg, weightUnit }),
    standardPlatesKg,
  );
  return {
    barWeightKg: barWeightKg === getBarWeightKg({ weightUnit }) ? null : barWeightKg,
    plateWeightsKg: hasStandardPlates ? null : plateWeightsKg,
  };
}

function sumPlatesKg(plates) {
  return sumBy(plates, ({ weightKg, count }) => weightKg * count);
}

/** Takes the heaviest plates first, but one fewer where that comes closer: 30 from 20s and 15s. */
function selectPlates(sideKg, [weightKg, ...lighterWeightsKg]) {
  if (!weightKg) return [];
  const listPlates = (count) => [
    ...(count > 0 ? [{ weightKg, count }] : []),
    ...selectPlates(sideKg - count * weightKg, lighterWeightsKg),
  ];
  const maxCount = Math.floor((sideKg + TOLERANCE_KG) / weightKg);
  const plates = listPlates(maxCount);
  if (maxCount <= 0 || sideKg - sumPlatesKg(plates) < TOLERANCE_KG) return plates;

  const otherPlates = listPlates(maxCount - 1);
  return sumPlatesKg(otherPlates) > sumPlatesKg(plates) + TOLERANCE_KG ? otherPlates : plates;
}

function formatPlates(plates, weightUnit) {
  if (plates.length === 0) return 'Just the bar';
  const terms = plates.map(({ weightKg, count }) => {
    const weight = formatNumber(convertFromKg(weightKg, weightUnit), 2);
    return count > 1 ? `${count} × ${weight}` : weight;
  });
  return `Each side: ${terms.join(' + ')} ${weightUnit}`;
}

/** Formats as "Each side: 2 × 20 + 1.25 kg", and says so if the athlete's plates fall short of `loadKg`. */
export function describePlates(loadKg, profile) {
  const barWeightKg = getBarWeightKg(profile);
  const sideKg = (loadKg - barWeightKg) / 2;
  if (sideKg < -TOLERANCE_KG) return `Lighter than your ${formatLoad(barWeightKg, profile)} bar`;

  const plates = selectPlates(sideKg, listPlateWeightsKg(profile));
  const missingKg = 2 * (sideKg - sumPlatesKg(plates));
  if (missingKg < 2 * TOLERANCE_KG) return formatPlates(plates, profile.weightUnit);
  const nearestLoad = formatLoad(loadKg - missingKg, profile);
  return plates.length === 0
    ? `No plate that small. The bar is ${nearestLoad}`
    : `${formatPlates(plates, profile.weightUnit)}, which makes ${nearestLoad}`;
}
