import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zoneFormSchema } from '../../../domain/forms/layoutForms';
import { joinParts } from '../../../domain/text';
import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { translateZoneName } from '../../../i18n/domainText';
import { CardList } from '../../../shared/components/CardList';
import { DestructiveRow } from '../../../shared/components/DestructiveRow';
import { FormTextField } from '../../../shared/components/FormTextField';
import { useServices } from '../../../shared/contexts';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import type { StackRoutes } from '../../../shared/types/navigation';

type ZoneFormProps = StackRoutes['ZoneForm'] & { layout: ZoneLayout[] };

export function ZoneForm({ vehicleId, zoneId, layout }: ZoneFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const services = useServices();
  const editedLayout = layout.find(({ zone }) => zone.id === zoneId);
  const name = translateZoneName(editedLayout?.zone.name ?? '', language);
  const itemCount = editedLayout?.equipmentItems.length ?? 0;

  const form = useForm({
    resolver: zodResolver(zoneFormSchema),
    defaultValues: { name },
  });
  const submission = useFormSubmission(form, {
    async saveInput(input) {
      await (zoneId
        ? services.layout.renameZone(zoneId, input.name)
        : services.layout.addZone(vehicleId, input.name));
    },
    savedMessage: t('fleet.zones.saved'),
  });

  async function removeZone(id: string): Promise<void> {
    await services.layout.removeZone(id);
    submission.closeForm(t('fleet.zones.removed'));
  }

  return (
    <FormScreen
      title={zoneId ? t('fleet.zones.edit') : t('fleet.zones.new')}
      submitLabel={t('fleet.zones.save')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('fleet.field.name')}
        placeholder={t('fleet.zones.namePlaceholder')}
        hint={t('fleet.zones.nameHint')}
        autoFocus={!zoneId}
        autoCapitalize="sentences"
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
      {!!zoneId && (
        <CardList>
          <DestructiveRow
            label={t('fleet.zones.remove')}
            refusal={
              layout.length === 1 && {
                title: t('fleet.zones.refusalTitle', { name }),
                message: t('errors.lastZone'),
              }
            }
            confirmation={{
              title: t('fleet.layout.removeTitle', { name }),
              message: joinParts(
                [
                  itemCount > 0 &&
                    t('fleet.zones.removeItems', { count: itemCount }),
                  t('fleet.layout.newReportsOnly'),
                ],
                ' ',
              ),
              confirmLabel: t('common.remove'),
            }}
            onConfirm={() => removeZone(zoneId)}
          />
        </CardList>
      )}
    </FormScreen>
  );
}
