// Adds and removes rows of special days. Input names carry the row's index, as WTForms expects.

const INDEXED_NAME = /hours_exceptions-(\d+)/;
const INDEXED_ATTRIBUTES = ['id', 'name', 'for', 'aria-describedby'];

function initializeHoursExceptions(section) {
  const rows = section.querySelector('.hours-rows');
  const templateRow = rows.lastElementChild.cloneNode(true);
  let lastIndex = Number(INDEXED_NAME.exec(templateRow.querySelector('input').name)[1]);

  function createEmptyRow() {
    const row = templateRow.cloneNode(true);
    lastIndex += 1;
    row.querySelectorAll('.field-error').forEach((error) => error.remove());
    for (const input of row.querySelectorAll('input')) {
      input.value = '';
      input.removeAttribute('aria-invalid');
    }
    for (const name of INDEXED_ATTRIBUTES) {
      for (const element of row.querySelectorAll(`[${name}]`)) {
        const value = element.getAttribute(name);
        element.setAttribute(name, value.replace(INDEXED_NAME, `hours_exceptions-${lastIndex}`));
      }
    }
    return row;
  }

  section.querySelector('[data-add]').addEventListener('click', () => {
    rows.appendChild(createEmptyRow()).querySelector('input').focus();
  });
  rows.addEventListener('click', (event) => {
    const row = event.target.closest('[data-remove]')?.parentElement;
    if (!row) return;
    row.remove();
    rows.dispatchEvent(new Event('input', { bubbles: true }));
  });
}

document.querySelectorAll('#hours-exceptions').forEach(initializeHoursExceptions);
