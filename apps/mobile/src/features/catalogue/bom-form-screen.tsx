import { bomInputSchema } from '@company-manager/contract';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useRouteMutation } from '../../api/hooks';
import { Button } from '../../components/button';
import { FieldFrame } from '../../components/form/field-frame';
import { DecimalField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { usePicker } from '../../components/picker/use-picker';
import type { ScreenProps } from '../../navigation/types';
import { productSource } from './picker-sources';
import { ProductLineFrame } from './product-line-frame';

export function BomFormScreen({ route }: ScreenProps<'BomForm'>) {
  const { product, bom } = route.params;
  const form = useSchemaForm(bomInputSchema, bom);
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control });
  const setBom = useRouteMutation('setBom');
  const picker = usePicker({ source: productSource, onSelect: ({ id }) => append({ componentId: id, qty: 1 }) });

  return (
    <FormScreen form={form} onSubmit={(body) => setBom.mutateAsync({ params: { id: product.id }, body })}>
      <FieldFrame
        label={`To make 1 ${product.unit} of ${product.name}`}
        error={errors.lines?.message ?? errors.lines?.root?.message}
      >
        {fields.map((line, index) => (
          <ProductLineFrame key={line.id} productId={line.componentId} onRemove={() => remove(index)}>
            <DecimalField control={control} name={`lines.${index}.qty`} label="Quantity" />
          </ProductLineFrame>
        ))}
        <Button label="Add component" icon="plus" variant="secondary" onPress={picker.openPicker} />
      </FieldFrame>
      {picker.sheet}
    </FormScreen>
  );
}
