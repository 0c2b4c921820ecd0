import type { RowError } from '@company-manager/contract';
import { useState } from 'react';
import { Button } from '../../components/button';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';

const INITIAL_ERROR_COUNT = 10;
const ERROR_COUNT_MULTIPLIER = 3;

export function RowErrorSection({ rowErrors }: { rowErrors: RowError[] }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT);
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
          onPress={() => setVisibleCount(visibleCount * ERROR_COUNT_MULTIPLIER)}
        />
      )}
    </Section>
  );
}
