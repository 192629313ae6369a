.shell {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #8a948c;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 32px);
  overflow: hidden;
  border-radius: 28px;
}
.panel,
.second-tab {
  box-sizing: border-box;
  padding: 16px;
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: #fff;
}
.panel {
  width: 320px;
  max-height: calc(100% - 32px);
  overflow-y: auto;
  border-radius: 12px;
}
.panel h1 {
  margin: 0;
  font-size: 18px;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 12px 0 0;
  border: 1px solid #d7e3d5;
  border-radius: 8px;
}
.panel button,
.panel input,
.panel select {
  padding: 6px 8px;
  font: inherit;
}
.panel-toggle {
  display: none;
}

.panel label {
  width: 100%;
}
.system-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  background: #0006;
}
.system-dialog {
  display: grid;
  gap: 8px;
  margin: 12px;
  padding: 20px;
  border-radius: 20px;
  font:
    15px system-ui,
    sans-serif;
  text-align: center;
  background: #fff;
}
.system-dialog :is(button, input) {
  min-height: 44px;
  font: inherit;
}

.system-notification {
  position: absolute;
  inset: 0 0 auto;
  grid-template-columns: 1fr 44px;
  padding: 8px;
  box-shadow: 0 4px 16px #0006;
}

/* A browser's Tab key would otherwise reach the transparent screens under the lock. */
[aria-hidden="true"]:has(+ [aria-label="Cloche"]) {
  visibility: hidden;
}

@media (max-width: 899px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .panel {
    position: fixed;
    z-index: 10;
    top: 16px;
    display: none;
    box-shadow: 0 8px 32px #0006;
  }
  .panel.open {
    display: block;
  }
  .panel-toggle {
    position: fixed;
    z-index: 10;
    top: 0;
    display: block;
    width: 56px;
    height: 8px;
    padding: 0;
    border: 0;
    border-radius: 0 0 8px 8px;
    background: #8a948c66;
  }
}
