// Keeps a marker on the floor plan and the position inputs in step.

function positionElement(element, xPercent, yPercent) {
  element.style.left = `${xPercent}%`;
  element.style.top = `${yPercent}%`;
}

function toPercent(fraction) {
  return Number((Math.min(Math.max(fraction, 0), 1) * 100).toFixed(2));
}

function createDot(pin) {
  const dot = document.createElement('span');
  dot.title = pin.name;
  positionElement(dot, toPercent(pin.x), toPercent(pin.y));
  return dot;
}

function initializePinPicker(picker) {
  const pins = JSON.parse(picker.dataset.pins);
  const { shared, level, wing, x, y, name } = Object.fromEntries(
    Array.from(picker.querySelectorAll('[data-role]'), (input) => [input.dataset.role, input]),
  );
  const plan = picker.querySelector('.floor-plan');
  const marker = plan.querySelector('.pin-marker');

  function renderPlan() {
    picker.querySelector('.pin-details').hidden = !level.value;
    if (!level.value) return;
    plan.querySelector('img').src = level.selectedOptions[0].dataset.imageUrl;
    const floorPins = pins.filter((pin) => pin.level === Number(level.value));
    plan.querySelector('.other-pins').replaceChildren(...floorPins.map(createDot));
    marker.hidden = !x.value || !y.value;
    positionElement(marker, toPercent(x.value / 100), toPercent(y.value / 100));
  }

  function copySharedPin() {
    const pin = pins.find(({ id }) => id === shared.value);
    if (!pin) return;
    level.value = pin.level;
    wing.value = pin.wing;
    name.value = pin.name;
    x.value = toPercent(pin.x);
    y.value = toPercent(pin.y);
  }

  picker.addEventListener('input', (event) => {
    if (event.target === shared) copySharedPin();
    // Any other change gives the record a pin of its own.
    else if (shared) shared.value = '';
    renderPlan();
  });
  plan.addEventListener('click', (event) => {
    const bounds = plan.getBoundingClientRect();
    x.value = toPercent((event.clientX - bounds.left) / bounds.width);
    y.value = toPercent((event.clientY - bounds.top) / bounds.height);
    x.dispatchEvent(new Event('input', { bubbles: true }));
  });
  renderPlan();
}

document.querySelectorAll('.pin-picker').forEach(initializePinPicker);
