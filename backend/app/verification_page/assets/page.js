const fileInput = document.querySelector('#file');
const resultRegion = document.querySelector('#result');

let latestFile = null;

async function computeSha256(file) {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

function formatMatch({ issuerEmail, receivedAt, fingerprint }) {
  return {
    issuerEmail,
    receivedAt: new Date(receivedAt).toLocaleString(document.documentElement.lang, {
      dateStyle: 'long',
      timeStyle: 'long',
    }),
    fingerprint: fingerprint.toUpperCase().match(/.{4}/g).join(' '),
  };
}

async function checkFile(file) {
  if (file.size > Number(fileInput.dataset.maxBytes)) {
    return { state: 'tooLarge' };
  }
  const response = await fetch('verify/lookup', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ sha256: await computeSha256(file) }),
    signal: AbortSignal.timeout(30_000),
  });
  if (!response.ok) {
    return { state: response.status === 429 ? 'rateLimited' : 'failed' };
  }
  const { match } = await response.json();
  return match ? { state: 'match', ...formatMatch(match) } : { state: 'noMatch' };
}

function renderResult(result) {
  const card = document.getElementById(result.state).content.cloneNode(true);
  for (const element of card.querySelectorAll('[data-field]')) {
    element.textContent = result[element.dataset.field];
  }
  resultRegion.replaceChildren(card);
  resultRegion.scrollIntoView({ block: 'nearest' });
}

async function handleFile(file) {
  if (!file) {
    return;
  }
  latestFile = file;
  renderResult({ state: 'checking', fileName: file.name });
  const result = await checkFile(file).catch(() => ({ state: 'failed' }));
  if (file === latestFile) {
    renderResult({ ...result, fileName: file.name });
  }
}

fileInput.addEventListener('change', () => {
  handleFile(fileInput.files[0]);
  // Choosing the same file again fires no event unless the value is cleared.
  fileInput.value = '';
});

document.addEventListener('dragover', event => event.preventDefault());
document.addEventListener('drop', event => {
  event.preventDefault();
  handleFile(event.dataTransfer.files[0]);
});
