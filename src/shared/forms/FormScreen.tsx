import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { DiscardSheet } from '../components/DiscardSheet';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useStackNavigation } from '../hooks/useStackNavigation';
import type { FormSubmission } from './useFormSubmission';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  submission: FormSubmission;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A modal form with its save button, its warnings and the question before discarding. */
export function FormScreen({
  title,
  subtitle,
  submitLabel,
  submission,
  scrollRef,
  children,
}: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Screen
      layout="form"
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label={submitLabel}
          busy={submission.isSaving}
          onPress={submission.submitForm}
        />
      }
    >
      {children}
      <ConfirmSheet
        visible={submission.warnings.length > 0}
        onClose={submission.dismissWarnings}
        title={t('common.warningsTitle')}
        confirmLabel={t('common.saveAnyway')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={submission.acceptWarnings}
      >
        {submission.warnings.map((warning, index) => (
          <Banner key={index} tone="warning" message={warning} />
        ))}
      </ConfirmSheet>
      <DiscardSheet {...submission.guardSheetProps} />
    </Screen>
  );
}
