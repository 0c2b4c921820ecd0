import type { RowError } from '@company-manager/contract';
import { useState } from 'react';
import { Button } from '../../components/button';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';

const PAGE_SIZE = 10;
const GROWTH_FACTOR = 3;

export function RowErrorSection({ rowErrors }: { rowErrors: RowError[] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rowErrors.length === 0) {
    return null;
  }
  return (
    <Section title="Errors">
      {rowErrors.slice(0, visibleCount).map(({ rowNumber, columnName, message }, index) => (
        <ListRow key={index} title={joinDetails(`Row ${rowNumber}`, columnName)} subtitle={message} />
      ))}
      {visibleCount < rowErrors.length && (
        <Button
          label={`Show more (${rowErrors.length - visibleCount} left)`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount * GROWTH_FACTOR)}
        />
      )}
    </Section>
  );
}
