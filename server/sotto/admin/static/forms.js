// Confirmation questions, and protection of unsaved work.

import { refreshCsrfToken } from './session.js';

function protectUnsavedWork(form) {
  // "checking" waits for the session, "checked" lets one submission pass, and "sent" awaits a page.
  let state = 'editing';

  async function submitIfSignedIn(submitter) {
    state = 'checking';
    state = (await refreshCsrfToken()) ? 'checked' : 'editing';
    if (state === 'checked') form.requestSubmit(submitter);
  }

  form.addEventListener('input', () => {
    form.dataset.unsaved = 'true';
  });

  form.addEventListener('submit', (event) => {
    if (state === 'checked') {
      state = 'sent';
      return;
    }
    event.preventDefault();
    // A second click would create a second record.
    if (state !== 'editing') return;
    const activeUpload = form.querySelector('[data-uploading]');
    // A browser submits a half-typed date as an empty one, which would mean "no end".
    const incompleteInput = Array.from(form.elements).find(({ validity }) => validity.badInput);
    if (incompleteInput) incompleteInput.reportValidity();
    else if (activeUpload) activeUpload.dispatchEvent(new Event('submitblocked'));
    else submitIfSignedIn(event.submitter);
  });

  // The back button restores the page as it was left.
  addEventListener('pageshow', ({ persisted }) => {
    if (persisted) state = 'editing';
  });

  addEventListener('beforeunload', (event) => {
    if (form.dataset.unsaved === 'true' && state !== 'sent') event.preventDefault();
  });

  form.querySelector('[aria-invalid="true"]')?.focus();
}

document.addEventListener('submit', (event) => {
  const { confirmation } = event.target.dataset;
  if (confirmation && !confirm(confirmation)) event.preventDefault();
});

document.querySelectorAll('form[data-unsaved]').forEach(protectUnsavedWork);
