import { useTranslation } from 'react-i18next';
import { Banner, ListGroup, ListRow, ResultCard, Screen } from '../../ui/index.js';

/** Another member's record at the address of its form: the `stats` of its result, and its `facts` as `[label, value]`. */
export function ReadOnlyScreen({ resultTitle, stats, facts, ...screenProps }) {
  const { t } = useTranslation('harvest');
  return (
    <Screen {...screenProps}>
      <ResultCard title={resultTitle} stats={stats} />
      <ListGroup>
        {facts.map(([label, value]) => (
          <ListRow key={label} title={label} value={value} />
        ))}
      </ListGroup>
      <Banner tone="neutral" icon="lock-outline" message={t('readOnly')} />
    </Screen>
  );
}
