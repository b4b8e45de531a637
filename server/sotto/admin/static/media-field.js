// Uploads a file as soon as it is chosen, and keeps the resulting asset's id in the form.

import { refreshCsrfToken } from './session.js';

const HTTP_CREATED = 201;
// With these statuses, the response is a sentence for the editor.
const REFUSAL_STATUSES = [422, 507];
const FAILURE_MESSAGE = 'The upload failed. Check your connection, then try again.';

function initializeMediaField(field) {
  const assetInput = field.querySelector('input[type="hidden"]');
  const fileInput = field.querySelector('input[type="file"]');
  const dropZone = field.querySelector('.drop-zone');
  const preview = field.querySelector('.media-preview');
  const progress = field.querySelector('progress');
  const status = field.querySelector('.upload-status');
  let activeRequest = null;

  function showStatus(text, isError = false) {
    status.textContent = text;
    status.classList.toggle('field-error', isError);
  }

  function showAsset(previewHtml) {
    preview.innerHTML = previewHtml;
    assetInput.value = preview.querySelector('figure')?.dataset.assetId ?? '';
    assetInput.dispatchEvent(new Event('input', { bubbles: true }));
  }

  function setUploading(isUploading) {
    field.toggleAttribute('data-uploading', isUploading);
    progress.hidden = !isUploading;
  }

  function showResponse({ status: statusCode, responseText }) {
    if (statusCode === HTTP_CREATED) {
      showAsset(responseText);
      showStatus('Uploaded. Save to keep it.');
    } else {
      showStatus(REFUSAL_STATUSES.includes(statusCode) ? responseText : FAILURE_MESSAGE, true);
    }
  }

  async function uploadFile(file) {
    if (!(await refreshCsrfToken())) return;
    activeRequest?.abort();
    if (file.size > Number(field.dataset.maxBytes)) {
      showStatus(field.dataset.tooLargeMessage, true);
      return;
    }
    const body = new FormData();
    body.append('csrf_token', field.form.elements.csrf_token.value);
    body.append('file', file);

    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded, total }) => {
      progress.value = loaded / total;
    };
    request.upload.onload = () => {
      progress.removeAttribute('value');
      showStatus('Preparing it for phones. A long video can take a few minutes.');
    };
    request.onload = request.onerror = () => showResponse(request);
    request.onloadend = () => setUploading(false);
    request.open('POST', field.dataset.uploadUrl);
    request.send(body);
    activeRequest = request;
    progress.value = 0;
    setUploading(true);
    showStatus(`Uploading ${file.name}…`);
  }

  fileInput.addEventListener('change', () => {
    if (fileInput.files[0]) uploadFile(fileInput.files[0]);
    // Otherwise choosing the same file again would do nothing.
    fileInput.value = '';
  });
  field.querySelector('[data-remove]').addEventListener('click', () => {
    activeRequest?.abort();
    showAsset('');
    showStatus('');
    fileInput.focus();
  });
  field.addEventListener('submitblocked', () => {
    field.scrollIntoView({ block: 'center' });
    showStatus('This file is not ready yet. Wait for it, then save.', true);
  });
  dropZone.addEventListener('dragover', (event) => {
    event.preventDefault();
    dropZone.classList.add('targeted');
  });
  dropZone.addEventListener('dragleave', () => dropZone.classList.remove('targeted'));
  dropZone.addEventListener('drop', (event) => {
    event.preventDefault();
    dropZone.classList.remove('targeted');
    if (event.dataTransfer.files[0]) uploadFile(event.dataTransfer.files[0]);
  });
}

document.querySelectorAll('.media-field').forEach(initializeMediaField);
