// Reorders a tour's stops by dragging or with buttons. The form submits their ids in list order.

function initializeStopOrder(list) {
  let draggedItem = null;

  function reportMove(item) {
    const position = Array.from(list.children).indexOf(item) + 1;
    const title = item.querySelector('strong').textContent;
    document.querySelector('#stop-order-status').textContent =
      `${title} is now ${position} of ${list.children.length}. Save to keep this order.`;
    list.dispatchEvent(new Event('input', { bubbles: true }));
  }

  list.addEventListener('click', (event) => {
    const button = event.target.closest('[data-direction]');
    if (!button) return;
    const item = button.closest('li');
    if (button.dataset.direction === 'up') item.previousElementSibling?.before(item);
    else item.nextElementSibling?.after(item);
    button.focus();
    reportMove(item);
  });
  list.addEventListener('dragstart', (event) => {
    draggedItem = event.target.closest('li');
    draggedItem.classList.add('dragged');
  });
  list.addEventListener('dragover', (event) => {
    if (!draggedItem) return;
    event.preventDefault();
    const item = event.target.closest('li');
    if (!item || item === draggedItem) return;
    const { top, height } = item.getBoundingClientRect();
    if (event.clientY < top + height / 2) item.before(draggedItem);
    else item.after(draggedItem);
  });
  list.addEventListener('drop', (event) => event.preventDefault());
  list.addEventListener('dragend', () => {
    draggedItem.classList.remove('dragged');
    reportMove(draggedItem);
    draggedItem = null;
  });
}

document.querySelectorAll('.stop-order').forEach(initializeStopOrder);
