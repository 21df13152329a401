// Model-labelled starting values, not agronomic advice. A listed name is stored as its key; any other as typed.
import { normalizeSearchText } from '../text.js';
import en from './en.js';
import es from './es.js';

export const VOCABULARIES = { en, es };

/** The keys of each list, by the name of its group in the vocabulary. */
export const PICK_LISTS = { weed: Object.keys(en.weed), pest: Object.keys(en.pest), disease: Object.keys(en.disease) };

export const SCIENTIFIC_NAMES = {
  purple_nutsedge: 'Cyperus rotundus',
  itchgrass: 'Rottboellia cochinchinensis',
  bermuda_grass: 'Cynodon dactylon',
  guinea_grass: 'Megathyrsus maximus',
  red_sprangletop: 'Leptochloa filiformis',
  wild_sorghum: 'Sorghum verticilliflorum',
  crabgrass: 'Digitaria ciliaris',
  para_grass: 'Urochloa mutica',
  purslane: 'Portulaca oleracea',
  pigweed: 'Amaranthus dubius',
  morning_glory: 'Ipomoea',
  jungle_rice: 'Echinochloa colona',
  spittlebug: 'Aeneolamia varia',
  stem_borer: 'Diatraea',
  yellow_aphid: 'Sipha flava',
  leafhopper: 'Perkinsiella saccharicida',
  cane_rat: 'Sigmodon hispidus',
  giant_borer: 'Telchin licus',
  armyworm: 'Spodoptera frugiperda',
  white_grub: 'Phyllophaga',
};

export const VARIETIES = [
  'CG02-163',
  'CG98-78',
  'CP72-2086',
  'CP73-1547',
  'RB845210',
  'Mex79-431',
  'CC 01-1940',
  'CC 85-92',
  'CC 93-4418',
  'CC 05-430',
  'PR61-632',
  'CR74-250',
  'CR87-339',
  'B80-408',
  'C323-68',
];

/** Returns the name of a stored `value` of the list 'weed', 'pest' or 'disease' in `language`. */
export const getPickListLabel = (listName, value, language) =>
  PICK_LISTS[listName].includes(value) ? VOCABULARIES[language][listName][value] : value;

/** Returns the key of a listed name typed in either language, else the trimmed text. */
export function toPickListValue(listName, text) {
  const searchText = normalizeSearchText(text);
  const isNamed = (key) =>
    Object.values(VOCABULARIES).some((vocabulary) => normalizeSearchText(vocabulary[listName][key]) === searchText);
  return PICK_LISTS[listName].find(isNamed) ?? text.trim();
}
