import { Card, Section } from '../../ui/index.js';

export function ChartCard({ title, description, children }) {
  return (
    <Card>
      <Section title={title} description={description}>
        {children}
      </Section>
    </Card>
  );
}
