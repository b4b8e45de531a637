// Chooses another record by searching on the server, since there may be tens of thousands.

const SEARCH_DELAY_MS = 200;
const FAILURE_MESSAGE =
  'The search failed. Check your connection and that you are still signed in.';

function initializeReferenceField(field) {
  const idInput = field.querySelector('input[type="hidden"]');
  const choice = field.querySelector('.reference-choice');
  const clearButton = choice.querySelector('button');
  const search = field.querySelector('.reference-search');
  const searchInput = search.querySelector('input');
  const options = search.querySelector('.reference-options');
  let searchTimer;

  async function loadOptions() {
    const searchText = searchInput.value;
    const url = new URL(field.dataset.optionsUrl, location.origin);
    url.searchParams.set('q', searchText);
    const html = await fetch(url, { redirect: 'error' })
      .then((response) => (response.ok ? response.text() : FAILURE_MESSAGE))
      .catch(() => FAILURE_MESSAGE);
    if (searchText !== searchInput.value || document.activeElement !== searchInput) return;
    options.innerHTML = html;
    options.hidden = false;
  }

  function setChoice(option) {
    idInput.value = option?.value ?? '';
    idInput.dispatchEvent(new Event('input', { bubbles: true }));
    choice.firstElementChild.replaceChildren(...(option?.children ?? []));
    choice.hidden = !option;
    search.hidden = Boolean(option);
    options.hidden = true;
    (option ? clearButton : searchInput).focus();
  }

  searchInput.addEventListener('focus', () => options.hidden && loadOptions());
  searchInput.addEventListener('input', () => {
    clearTimeout(searchTimer);
    searchTimer = setTimeout(loadOptions, SEARCH_DELAY_MS);
  });
  search.addEventListener('keydown', (event) => {
    const controls = [searchInput, ...options.querySelectorAll('button')];
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step) controls[controls.indexOf(event.target) + step]?.focus();
    if (event.key === 'Escape') {
      searchInput.focus();
      options.hidden = true;
    }
    // Enter in the search box would submit the whole form.
    if (step || (event.key === 'Enter' && event.target === searchInput)) event.preventDefault();
  });
  search.addEventListener('focusout', (event) => {
    if (!search.contains(event.relatedTarget)) options.hidden = true;
  });
  // Safari does not focus a clicked button, so the list would close before the click.
  options.addEventListener('mousedown', (event) => event.preventDefault());
  options.addEventListener('click', (event) => {
    const option = event.target.closest('button');
    if (option) setChoice(option);
  });
  clearButton.addEventListener('click', () => setChoice(null));
}

document.querySelectorAll('.reference-field').forEach(initializeReferenceField);
