import { startTransition, useActionState } from 'react';

import type { PhoneControls } from '../phoneControls';
import { RowContent } from './RowContent';

export function DemoButton({ controls }: { controls: PhoneControls }) {
  const [detail, loadDemo, isLoading] = useActionState(
    () =>
      controls.loadDemoAccount().then(
        () => 'Loaded. History has a check-out with new damage',
        (error: Error) => `Not loaded: ${error.message}`,
      ),
    'Four vans, today’s handovers, a draft and a closed rental',
  );

  return (
    <button
      className="row"
      disabled={isLoading}
      onClick={() => startTransition(loadDemo)}
    >
      <RowContent
        icon="rv-truck"
        title="Load the demo account"
        detail={isLoading ? 'Photographing and signing…' : detail}
      />
    </button>
  );
}
