@import '../../admin/src/styles/fonts.css';

html {
  height: 100%;
  color-scheme: light dark;
  background: #0d112b;
}
body {
  height: 100%;
  margin: 0;
  -webkit-font-smoothing: antialiased;
}
body * {
  scrollbar-width: none;
}
#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}
#panel {
  display: none;
}

/* On a desktop the body is the phone. Its transform confines the app's fixed-position modals. */
@media (min-width: 820px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin-right: 368px;
    transform: translateZ(0);
  }
  body::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: 10000;
    border-radius: 28px;
    box-shadow:
      0 0 0 9px #05070f,
      0 0 0 11px #354088,
      0 0 0 24px #0d112b;
    pointer-events: none;
  }
  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 438px;
    z-index: 10001;
    width: 320px;
    overflow-y: auto;
  }
}
