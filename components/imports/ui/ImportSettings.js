import { DATE_ORDERS, WEIGHT_UNITS } from '@zafral/domain/imports/inferOptions.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListGroup, ListRow } from '../../ui/index.js';
import { COLUMN_PROPERTIES } from '../hooks/useColumnForm.js';
import { ColumnSheet, MissingValuesSheet } from './columnSheets.js';
import { OptionRow } from './OptionRow.js';
import { OPTION_ICONS } from './QuestionStep.js';

const SHEETS = { columns: ColumnSheet, missingValues: MissingValuesSheet };
const ANSWER_CHOICES = { dateOrder: DATE_ORDERS, weightUnit: WEIGHT_UNITS };

/** How the file was read, as rows that change it. `notice` says which missing values are worth filling in. */
export function ImportSettings({ flow, notice, children }) {
  const { t } = useTranslation('imports');
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  const openMissingValues = () => setSheetName('missingValues');
  const { kind, file, options, preview, changeOptions, pickFile } = flow;
  const listLabels = (values = {}) =>
    COLUMN_PROPERTIES[kind].filter((name) => (values[name] ?? '') !== '').map((name) => t(`properties.${name}`));
  const mappedLabels = listLabels(preview.options.columnMapping);
  const filledLabels = listLabels(options.defaultValues);

  return (
    <>
      {notice && <Banner message={notice} action={{ label: t('settings.fillIn'), onPress: openMissingValues }} />}
      <ListGroup>
        <ListRow icon="file-outline" title={t('steps.file')} subtitle={file.name} onPress={pickFile} />
        {preview.layerNames.length > 1 && (
          <OptionRow
            icon={OPTION_ICONS.layer}
            title={t('settings.layer')}
            value={preview.options.layer}
            options={preview.layerNames.map((name) => ({ value: name, label: name }))}
            // Another layer has other columns and formats.
            onChange={(layer) => changeOptions({ layer, frontId: options.frontId })}
          />
        )}
        <ListRow
          icon={OPTION_ICONS.columnMapping}
          title={t('settings.columns')}
          subtitle={
            mappedLabels.length > 0
              ? t('settings.mapped', { names: mappedLabels.join(', ') })
              : t('settings.noneMapped')
          }
          onPress={() => setSheetName('columns')}
        />
        <ListRow
          icon="form-textbox"
          title={t('settings.missingValues')}
          subtitle={
            filledLabels.length > 0
              ? t('settings.filled', { names: filledLabels.join(', ') })
              : t('settings.noneFilled')
          }
          onPress={openMissingValues}
        />
        {Object.entries(ANSWER_CHOICES)
          .filter(([name]) => options[name])
          .map(([name, choices]) => (
            <OptionRow
              key={name}
              icon={OPTION_ICONS[name]}
              title={t(`settings.${name}`)}
              value={options[name]}
              options={choices.map((value) => ({ value, label: t(`questions.${name}.${value}`) }))}
              onChange={(value) => changeOptions({ ...options, [name]: value })}
            />
          ))}
        {children}
      </ListGroup>
      {OpenSheet && <OpenSheet flow={flow} onClose={() => setSheetName(null)} />}
    </>
  );
}
