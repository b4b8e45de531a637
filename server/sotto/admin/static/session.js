// A page can outlive its session, and a refused submission would replace what was typed.

const REQUEST_TIMEOUT_MS = 15_000;

/** Gives every form the session's CSRF token and returns true, or shows why it cannot. */
export async function refreshCsrfToken() {
  const response = await fetch('/admin/session', {
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => Response.error());
  if (!response.ok) {
    const isSignedOut = response.type === 'opaqueredirect';
    document.querySelector(isSignedOut ? '#signed-out-dialog' : '#unreachable-dialog').showModal();
    return false;
  }
  const { csrfToken } = await response.json();
  for (const input of document.getElementsByName('csrf_token')) input.value = csrfToken;
  return true;
}
