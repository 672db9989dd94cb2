import { useEffect, useState } from 'react';

import type { PhoneControls } from '../phoneControls';
import { ActionsCard } from './ActionsCard';
import { MailCard } from './MailCard';
import { SharesCard } from './SharesCard';
import { SwitchesCard } from './SwitchesCard';

export function PreviewPage() {
  const controls = usePhoneControls();

  return (
    <main className="page">
      {/* The frame gives the app its own window, which confines modals and dimensions. */}
      <div className="phone">
        <iframe title="Vanproof" src="phone.html" />
      </div>
      <div className="panel">
        <header>
          <h1>
            Vanproof <span>Preview</span>
          </h1>
          <p>The app in a browser, with stand-ins for the phone’s hardware.</p>
        </header>
        <div className="column">
          <MailCard />
          {controls && <SharesCard store={controls.store} />}
        </div>
        {controls && (
          <div className="column">
            <ActionsCard controls={controls} />
            <SwitchesCard store={controls.store} />
          </div>
        )}
      </div>
    </main>
  );
}

/** Returns the controls of the app's latest launch, or undefined before the first. */
function usePhoneControls(): PhoneControls | undefined {
  const [controls, setControls] = useState<PhoneControls>();

  useEffect(() => {
    const updateControls = () => setControls(window.frames[0]?.phoneControls);
    window.addEventListener('message', updateControls);
    return () => window.removeEventListener('message', updateControls);
  }, []);

  return controls;
}
