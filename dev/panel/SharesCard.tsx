import { useStore, type StoreApi } from 'zustand';

import type { PhoneState, Share } from '../phoneStore';
import { Icon, type IconName } from './Icon';
import { RowContent } from './RowContent';

const ACTIONS: Record<Share['action'], { icon: IconName; label: string }> = {
  share: { icon: 'share-variant-outline', label: 'Shared' },
  mail: { icon: 'email-outline', label: 'Mailed' },
  print: { icon: 'printer-outline', label: 'Printed' },
};

export function SharesCard({ store }: { store: StoreApi<PhoneState> }) {
  const { shares, openedUrls } = useStore(store);

  return (
    <section className="card">
      <h2>Shared from the phone</h2>
      {shares.length === 0 && (
        <p>
          Files that the app shares, mails or prints appear here to download.
        </p>
      )}
      {shares
        .map((share, index) => <ShareItem key={index} {...share} />)
        .reverse()}
      {openedUrls.length > 0 && <p>Last link opened: {openedUrls.at(-1)}</p>}
    </section>
  );
}

function ShareItem({ action, files, mail }: Share) {
  const { icon, label } = ACTIONS[action];

  return (
    <article>
      {files.map(file => (
        <button
          key={file.name}
          className="row"
          onClick={() => downloadFile(file)}
        >
          <RowContent
            icon={icon}
            title={file.name}
            detail={`${label} · ${Math.ceil(file.size / 1000)} kB`}
          />
          <Icon name="tray-arrow-down" />
        </button>
      ))}
      {mail && (
        <details>
          <summary>To {mail.recipient}</summary>
          <strong>{mail.subject}</strong>
          <p>{mail.body}</p>
        </details>
      )}
    </article>
  );
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
