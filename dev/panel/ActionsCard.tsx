import type { ChangeEvent } from 'react';

import type { PhoneControls } from '../phoneControls';
import { DemoButton } from './DemoButton';
import { RowContent } from './RowContent';

export function ActionsCard({ controls }: { controls: PhoneControls }) {
  function showQrFile({ target }: ChangeEvent<HTMLInputElement>) {
    controls.store.setState({ qrFile: target.files?.[0] ?? null });
    // Without a reset, choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <section className="card">
      <h2>Actions</h2>
      <DemoButton controls={controls} />
      <label className="row">
        <RowContent
          icon="qrcode-scan"
          title="Show a QR code to the scanner"
          detail="Choose an image or a PDF label"
        />
        <input
          type="file"
          accept="image/png,image/jpeg,image/webp,application/pdf"
          onChange={showQrFile}
        />
      </label>
      <button className="row" onClick={controls.relaunchApp}>
        <RowContent
          icon="restart"
          title="Relaunch the app"
          detail="As if the system had killed it"
        />
      </button>
    </section>
  );
}
