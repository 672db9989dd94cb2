import { AppText } from '../../../../shared/components/AppText';
import type { IconName } from '../../../../shared/components/Icon';
import { ListRow } from '../../../../shared/components/ListRow';
import { useWizard } from '../../hooks/useWizard';

/** Longer than two lines, and short enough for a screen reader. */
const MAX_PREVIEW_LENGTH = 200;

interface TextRowProps {
  title: string;
  icon: IconName;
  text: string;
}

/** The start of the remarks or legal notices. It opens the step that edits both. */
export function TextRow({ title, icon, text }: TextRowProps) {
  const { openStep } = useWizard();

  return (
    <ListRow
      chevron
      title={title}
      icon={icon}
      onPress={() => openStep({ name: 'remarks' })}
    >
      <AppText variant="secondary" numberOfLines={2}>
        {text.slice(0, MAX_PREVIEW_LENGTH)}
      </AppText>
    </ListRow>
  );
}
