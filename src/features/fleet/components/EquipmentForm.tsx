import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { equipmentFormSchema } from '../../../domain/forms/layoutForms';
import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { CardList } from '../../../shared/components/CardList';
import { DestructiveRow } from '../../../shared/components/DestructiveRow';
import { FormTextField } from '../../../shared/components/FormTextField';
import { ListRow } from '../../../shared/components/ListRow';
import { Stepper } from '../../../shared/components/Stepper';
import { useServices } from '../../../shared/contexts';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import type { StackRoutes } from '../../../shared/types/navigation';
import { ZoneField } from './ZoneField';

type EquipmentFormProps = StackRoutes['EquipmentForm'] & {
  layout: ZoneLayout[];
};

export function EquipmentForm({
  vehicleId,
  itemId,
  zoneId,
  layout,
}: EquipmentFormProps) {
  const { t } = useTranslation();
  const services = useServices();
  const item = layout
    .flatMap(({ equipmentItems }) => equipmentItems)
    .find(({ id }) => id === itemId);

  const form = useForm({
    resolver: zodResolver(equipmentFormSchema),
    defaultValues: {
      name: item?.name ?? '',
      expectedQty: item?.expectedQty ?? 1,
      zoneId: zoneId ?? layout[0]?.zone.id ?? '',
    },
  });
  const { control } = form;
  const { field: quantityField } = useController({
    control,
    name: 'expectedQty',
  });
  const { field: zoneField } = useController({ control, name: 'zoneId' });
  const submission = useFormSubmission(form, {
    saveInput: input =>
      itemId
        ? services.layout.updateEquipmentItem(itemId, input)
        : services.layout.addEquipmentItems(vehicleId, [input]),
    savedMessage: t('fleet.equipment.saved'),
  });

  async function removeItem(id: string): Promise<void> {
    await services.layout.removeEquipmentItem(id);
    submission.closeForm(t('fleet.equipment.removed'));
  }

  return (
    <FormScreen
      title={itemId ? t('fleet.equipment.edit') : t('fleet.equipment.new')}
      submitLabel={t('fleet.equipment.save')}
      submission={submission}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fleet.field.name')}
        placeholder={t('fleet.equipment.namePlaceholder')}
        autoFocus={!itemId}
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      <ZoneField
        layout={layout}
        zoneId={zoneField.value}
        onChange={zoneField.onChange}
      />
      <CardList>
        <ListRow
          title={t('fleet.field.quantity')}
          subtitle={t('fleet.equipment.quantityHint')}
          control={
            <Stepper
              accessibilityLabel={t('fleet.field.quantity')}
              min={1}
              value={quantityField.value}
              onChange={quantityField.onChange}
            />
          }
        />
      </CardList>
      {!!itemId && (
        <CardList>
          <DestructiveRow
            label={t('fleet.equipment.remove')}
            confirmation={{
              title: t('fleet.layout.removeTitle', { name: item?.name }),
              message: t('fleet.layout.newReportsOnly'),
              confirmLabel: t('common.remove'),
            }}
            onConfirm={() => removeItem(itemId)}
          />
        </CardList>
      )}
    </FormScreen>
  );
}
