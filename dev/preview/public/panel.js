// Edits the state that stand-ins/simulator.ts reads. The app's frame gets a "storage" event.
const STORAGE_KEY = 'preview-simulator';
const POLL_INTERVAL_MS = 200;
const VALUE_PROPERTIES = { checkbox: 'checked', number: 'valueAsNumber' };

const form = document.querySelector('form');
const fields = [...form.elements];
const getValueProperty = (field) => VALUE_PROPERTIES[field.type] ?? 'value';

function showStoredState() {
  const state = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  for (const field of fields.filter(({ name }) => name in state)) {
    field[getValueProperty(field)] = state[field.name];
  }
}

function storeState() {
  const entries = fields.map((field) => [field.name, field[getValueProperty(field)]]);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
}

function showDeviceState() {
  const { dataset } = document.querySelector('iframe').contentDocument.documentElement;
  document.querySelector('#device-state').textContent =
    `Sound: ${dataset.audioOutput ?? '…'} · Brightness: ${dataset.brightness ?? '…'}`;
}

showStoredState();
addEventListener('storage', showStoredState);
form.addEventListener('change', storeState);
form.addEventListener('submit', (event) => event.preventDefault());
setInterval(showDeviceState, POLL_INTERVAL_MS);
