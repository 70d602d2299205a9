@import '../fonts.css';

:root {
  --top-inset: 44px;
  --bottom-inset: 16px;
}

@media (max-height: 700px) {
  :root {
    --top-inset: 24px;
    --bottom-inset: 0px;
  }
}

* {
  scrollbar-width: none;
}

html,
body,
#app {
  height: 100%;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

/* react-native-safe-area-context measures an element that it pads with
   env(safe-area-inset-*), which is 0 in a desktop browser. */
body > [style*='safe-area-inset'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

/* The system font scale leaves the status bar, maps and icons unchanged. */
#system,
.map,
[style*='MaterialDesignIcons'] {
  text-size-adjust: 100%;
}

/* A phone draws no focus ring. */
:focus-visible {
  outline: none;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10001;
  display: flex;
  align-items: center;
  gap: 6px;
  box-sizing: border-box;
  height: var(--top-inset);
  padding: calc(var(--top-inset) / 5) 28px 0;
  color: #e0e0e0;
  font: 13px Poppins-SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar::before {
  content: attr(data-time);
  font-size: 14px;
}

.status-bar-indicators {
  display: flex;
  gap: 3px;
  margin-left: auto;
}

.lock-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  gap: 32px;
  width: 100%;
  padding: 14vh 16px 40px;
  border: 0;
  background: linear-gradient(#040b11, #0f3254 60%, #006ec2);
  color: white;
  font: 14px Nunito-Regular;
  cursor: pointer;
}

.lock-screen::before {
  content: attr(data-time);
  font: 72px Poppins-Regular;
}

.lock-screen-hint {
  margin-top: auto;
}

.notification {
  display: grid;
  gap: 4px;
  padding: 14px 16px;
  border-radius: 20px;
  background: rgb(255 255 255 / 14%);
  text-align: left;
}

.notification strong {
  font: 15px Poppins-Medium;
}

.date-picker {
  align-self: center;
  margin: 40px 0;
  padding: 12px 20px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f1f2f3, #1e2c3c);
  font: 22px Poppins-Medium;
  color-scheme: light;
}

.date-picker.dark {
  color-scheme: dark;
}
