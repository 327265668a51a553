:root {
  --safe-area-top: 47px;
  --safe-area-bottom: 34px;
}

@media (max-height: 700px) {
  :root {
    --safe-area-top: 20px;
    --safe-area-bottom: 0px;
  }
}

body {
  overflow: hidden;
  user-select: none;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--safe-area-top) !important;
  padding-bottom: var(--safe-area-bottom) !important;
}

[data-text-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #111;
  pointer-events: none;
}

.system-bars[data-color-scheme='dark'] {
  color: #fff;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--safe-area-top);
  padding: 0 28px 0 36px;
  font: 15px Commissioner-SemiBold;
}

.home-indicator {
  position: absolute;
  bottom: calc(var(--safe-area-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
