// A large file takes several seconds at each step, so the pressed button says what is happening.

for (const button of document.querySelectorAll('button[data-busy-label]')) {
  const idleLabel = button.textContent;

  button.form.addEventListener('submit', () => {
    button.disabled = true;
    button.textContent = button.dataset.busyLabel;
  });

  // The back button restores the page as it was left.
  addEventListener('pageshow', () => {
    button.disabled = false;
    button.textContent = idleLabel;
  });
}
