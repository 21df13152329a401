import { parseDateCell, parseNumberCell } from '@zafral/domain/imports/cells.js';
import { KILOGRAMS_PER_TONNE } from '@zafral/domain/weights.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { Button, Card, Column, ListRow, Text } from '../../ui/index.js';
import { StepScreen } from './StepScreen.js';

export const OPTION_ICONS = {
  layer: 'layers-outline',
  columnMapping: 'table-column',
  dateOrder: 'calendar-outline',
  decimalSeparator: 'decimal-comma',
  weightUnit: 'weight',
};

export function QuestionStep({ flow }) {
  const { t } = useTranslation('imports');
  const { formatDate, formatQuantity } = useFormat();
  const [{ path, choices, params }] = flow.questions;
  const [option, property] = path.split('.');
  const { example, rowCounts } = params;

  // Each choice shows what the file's own example would mean.
  const describeChoice = {
    layer: (name, index) => ({ title: name, subtitle: t('rowCount', { count: rowCounts[index] }) }),
    columnMapping: (name) => ({ title: name }),
    dateOrder: (order) => ({
      title: formatDate(parseDateCell(example, order).date),
      subtitle: t(`questions.dateOrder.${order}`),
    }),
    decimalSeparator: (separator) => ({
      title: formatQuantity(parseNumberCell(example, separator) * KILOGRAMS_PER_TONNE, 'kg'),
      subtitle: t(`questions.decimalSeparator.${separator === ',' ? 'comma' : 'point'}`),
    }),
    weightUnit: (unit) => ({ title: t(`questions.weightUnit.${unit}`), subtitle: `${example} ${unit}` }),
  }[option];

  const renderItem = ({ item, index }) => (
    <Card padded={false}>
      <ListRow icon={OPTION_ICONS[option]} {...describeChoice(item, index)} onPress={() => flow.answerQuestion(item)} />
    </Card>
  );
  return (
    <StepScreen
      key={path}
      flow={flow}
      step="file"
      list={{ data: choices, renderItem, keyExtractor: String }}
      footer={<Button variant="secondary" label={t('chooseAnother')} onPress={flow.pickFile} />}
    >
      <Column gap="xs">
        <Text variant="title" headingLevel={2}>
          {t(`questions.${option}.title`, {
            example,
            context: flow.kind,
            property: property && t(`properties.${property}`),
          })}
        </Text>
        <Text color="muted">{t(`questions.${option}.text`, { fileName: flow.file.name })}</Text>
      </Column>
    </StepScreen>
  );
}
