import { performanceReviewInputSchema, REVIEW_SCORES } from '@company-manager/contract';
import { useRouteQuery } from '../../api/hooks';
import { ReadOnlyField } from '../../components/form/field-frame';
import { ChoiceField, DateField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';

const SCORE_OPTIONS = REVIEW_SCORES.map((score) => ({ value: score, label: String(score) }));

export function ReviewFormScreen({ route }: ScreenProps<'PerformanceReviewForm'>) {
  const { memberId, review } = route.params;
  const { getToday } = useFormatters();
  const form = useSchemaForm(performanceReviewInputSchema, review ?? { memberId, date: getToday() });
  const { data: member } = useRouteQuery('getMemberName', { params: { id: memberId } });
  const saveReview = useSaveRecord('createPerformanceReview', 'updatePerformanceReview', review?.id);
  useScreenTitle(review && 'Edit review');

  return (
    <FormScreen form={form} onSubmit={saveReview}>
      <ReadOnlyField label="Person" valueText={member?.name} />
      <ChoiceField
        control={form.control}
        name="score"
        label="Score"
        hint="1 is poor, and 5 is excellent."
        options={SCORE_OPTIONS}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="The person can read their reviews."
        multiline
      />
      <DateField control={form.control} name="date" label="Date" />
    </FormScreen>
  );
}
