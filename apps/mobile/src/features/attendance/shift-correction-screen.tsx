import { shiftCorrectionSchema, type Shift } from '@company-manager/contract';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Notice } from '../../components/notice';
import { QueryView } from '../../components/query-view';
import type { ScreenProps } from '../../navigation/types';
import { FallbackTimeZoneNotice, InstantField } from './instant-field';

function CorrectionForm({ shift }: { shift: Shift }) {
  const form = useSchemaForm(shiftCorrectionSchema, { clockIn: shift.clockIn, clockOut: shift.clockOut ?? undefined });
  const correctShift = useRouteMutation('correctShift');
  return (
    <FormScreen form={form} onSubmit={(body) => correctShift.mutateAsync({ params: { id: shift.id }, body })}>
      {!shift.clockOut && (
        <Notice tone="info" message={`${shift.memberName} is still clocked in. Choose an end to close the shift.`} />
      )}
      <FallbackTimeZoneNotice />
      <InstantField control={form.control} name="clockIn" label="Start" />
      <InstantField control={form.control} name="clockOut" label="End" defaultInstant={shift.clockIn} />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${shift.memberName} sees this on the shift.`}
      />
    </FormScreen>
  );
}

export function ShiftCorrectionScreen({ route: { params } }: ScreenProps<'ShiftCorrection'>) {
  return (
    <QueryView query={useRouteQuery('getShift', { params })}>{(shift) => <CorrectionForm shift={shift} />}</QueryView>
  );
}
