{# session.js opens these. #}
<dialog class="card" id="signed-out-dialog" aria-labelledby="signed-out-heading">
  <form class="stack" method="dialog">
    <h2 id="signed-out-heading">You have been signed out</h2>
    <p class="muted">Everything that you entered is still here. Sign in again in a new tab, then come back and try again.</p>
    <div class="cluster">
      <a class="button primary" href="/admin/signed-in" target="_blank">Sign in again</a>
      <button class="button">Back to my work</button>
    </div>
  </form>
</dialog>
<dialog class="card" id="unreachable-dialog" aria-labelledby="unreachable-heading">
  <form class="stack" method="dialog">
    <h2 id="unreachable-heading">The server is not answering</h2>
    <p class="muted">Everything that you entered is still here. Check your connection, then try again.</p>
    <div><button class="button primary">Back to my work</button></div>
  </form>
</dialog>
