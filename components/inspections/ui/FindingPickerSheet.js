import { FINDING_LISTS, listRecordedNames } from '@zafral/domain/inspections/findingLists.js';
import { joinDetails, normalizeSearchText } from '@zafral/domain/text.js';
import {
  getPickListLabel,
  PICK_LISTS,
  SCIENTIFIC_NAMES,
  toPickListValue,
  VOCABULARIES,
} from '@zafral/domain/vocabulary/pickLists.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { SelectSheet } from '../../ui/index.js';

/** Offers the names in `recentInspections`, then the rest of the pick list, then free text; never one of `usedNames`. */
export function FindingPickerSheet({ listProperty, recentInspections, usedNames, onPick, onClose }) {
  const { t } = useTranslation('inspections');
  const { language } = useFormat();
  const { pickList } = FINDING_LISTS[listProperty];
  const recordedNames = listRecordedNames(recentInspections, listProperty);
  const isUnused = (name) => !usedNames.map(normalizeSearchText).includes(normalizeSearchText(name));

  function createOption(value) {
    const scientificName = Object.hasOwn(SCIENTIFIC_NAMES, value) ? SCIENTIFIC_NAMES[value] : '';
    const labels = Object.keys(VOCABULARIES).map((labelLanguage) => getPickListLabel(pickList, value, labelLanguage));
    return {
      value,
      label: getPickListLabel(pickList, value, language),
      description: joinDetails([scientificName, recordedNames.includes(value) && t('findings.recordedBefore')]),
      searchText: [...labels, scientificName].join(' '),
    };
  }

  function pickName(text) {
    const name = toPickListValue(pickList, text);
    if (isUnused(name)) onPick(name);
  }

  const options = [...new Set([...recordedNames, ...PICK_LISTS[pickList]])].filter(isUnused).map(createOption);
  return (
    <SelectSheet
      visible
      allowFreeText
      title={t(`${listProperty}.prompt`)}
      options={options}
      onChange={pickName}
      onClose={onClose}
    />
  );
}
