import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { installFontScale } from './fontScale';
import { createPhoneControls } from './phoneControls';
import { SafeArea } from './SafeArea';

const adapters = createPreviewAdapters();
const root = createRoot(document.getElementById('root')!);

function setAppMounted(isMounted: boolean): void {
  flushSync(() =>
    root.render(
      <SafeArea>{isMounted && <App adapters={adapters} />}</SafeArea>,
    ),
  );
}

installFontScale();
window.phoneControls = createPhoneControls(adapters, setAppMounted);
window.parent.postMessage('phoneLaunched');
setAppMounted(true);
