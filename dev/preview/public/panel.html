<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sotto preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: #3a3431;
        color: #fff;
        font:
          15px/1.4 system-ui,
          sans-serif;
        color-scheme: dark;
        accent-color: #e1a566;
      }
      iframe {
        width: 390px;
        height: min(844px, 94vh);
        border: 8px solid #000;
        border-radius: 36px;
        background: #0c0a09;
      }
      form {
        display: grid;
        gap: 14px;
        width: 280px;
        padding: 24px;
        border-radius: 16px;
        background: #1c1917;
      }
      h1 {
        margin: 0;
        color: #e1a566;
        font-size: 12px;
        letter-spacing: 1.6px;
        text-transform: uppercase;
      }
      label {
        display: flex;
        gap: 12px;
        align-items: center;
        justify-content: space-between;
      }
      input:not([type='checkbox']),
      select {
        box-sizing: border-box;
        width: 140px;
        padding: 6px;
        font: inherit;
      }
      p {
        margin: 0;
        color: #b3ada9;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Sotto"></iframe>
    <form>
      <h1>Simulated phone</h1>
      <label>Raised to the ear <input type="checkbox" name="isRaised" /></label>
      <label>Headphones <input type="checkbox" name="hasHeadphones" /></label>
      <label>Airplane mode <input type="checkbox" name="isOffline" /></label>
      <label
        >Free space, MB <input type="number" name="freeMegabytes" value="8000" min="0"
      /></label>
      <label>
        Camera
        <select name="cameraPermission">
          <option value="undetermined">Not asked</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label>QR code in view <input name="qrPayload" placeholder="GX:… + Enter" /></label>
      <p id="device-state"></p>
    </form>
    <script type="module" src="/panel.js"></script>
  </body>
</html>
