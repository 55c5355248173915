import { AppText } from './app-text';
import { Card } from './card';
import { Column, Row } from './layout';

/** A few whole numbers side by side, keyed by their labels. */
export function CountsCard({ counts }: { counts: Record<string, number> }) {
  return (
    <Card>
      <Row
        testID="unit-counts"
        gap="xs"
        style={{ justifyContent: 'space-around', flexWrap: 'wrap' }}
      >
        {Object.entries(counts).map(([label, count]) => (
          <Column key={label} accessible>
            <AppText variant="title" align="center" isNumeric>
              {count}
            </AppText>
            <AppText variant="caption" align="center">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
