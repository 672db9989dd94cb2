import { QueryClient, useQuery } from '@tanstack/react-query';

import { fetchMails } from '../inbox';
import { Icon } from './Icon';

const POLL_INTERVAL_MS = 1000;

const queryClient = new QueryClient();

export function MailCard() {
  const { data: mails } = useQuery(
    {
      queryKey: ['mails'],
      queryFn: () => fetchMails(window.location.href),
      refetchInterval: POLL_INTERVAL_MS,
      networkMode: 'always',
    },
    queryClient,
  );
  const mail = mails?.at(-1);

  return (
    <section className="card" aria-live="polite">
      <h2>Latest sign-in mail</h2>
      {mail ? (
        <>
          <button
            className="code"
            title="Copy the code"
            onClick={() => navigator.clipboard.writeText(mail.code)}
          >
            {mail.code}
            <Icon name="content-copy" />
          </button>
          <details>
            <summary>To {mail.recipient}</summary>
            <strong>{mail.subject}</strong>
            <p>{mail.text}</p>
          </details>
        </>
      ) : (
        <p>Sign in with any e-mail address. The code arrives here.</p>
      )}
    </section>
  );
}
