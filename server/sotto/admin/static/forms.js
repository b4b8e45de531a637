// Confirmation questions, and protection of unsaved work.

document.addEventListener('submit', (event) => {
  const { confirmation } = event.target.dataset;
  if (confirmation && !confirm(confirmation)) event.preventDefault();
});

const recordForm = document.querySelector('form[data-unsaved]');

if (recordForm) {
  let isSubmitting = false;

  recordForm.addEventListener('input', () => {
    recordForm.dataset.unsaved = 'true';
  });

  recordForm.addEventListener('submit', (event) => {
    const activeUpload = recordForm.querySelector('[data-uploading]');
    activeUpload?.scrollIntoView({ block: 'center' });
    activeUpload?.dispatchEvent(new Event('submitblocked'));
    // A second click would create a second record.
    if (activeUpload || isSubmitting) event.preventDefault();
    else isSubmitting = true;
  });

  addEventListener('pageshow', () => {
    isSubmitting = false;
  });

  addEventListener('beforeunload', (event) => {
    if (recordForm.dataset.unsaved === 'true' && !isSubmitting) event.preventDefault();
  });

  recordForm.querySelector('[aria-invalid="true"]')?.focus();
}
