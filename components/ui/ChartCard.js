import { Card } from './Card.js';
import { Section } from './Section.js';

export function ChartCard({ title, description, children }) {
  return (
    <Card>
      <Section title={title} description={description}>
        {children}
      </Section>
    </Card>
  );
}
