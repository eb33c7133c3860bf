@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  font: 14px/1.4 Inter-Regular;
  background: light-dark(#d9dbd8, #222826);
}

body {
  margin: 0;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
}

#app {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  overflow: clip;
  border-radius: 28px;
  box-shadow:
    0 0 0 10px #111,
    0 16px 48px #0006;
}

/* A native text input is as wide as its text, and has no focus ring or scroll bar. */
#app input,
#app textarea {
  field-sizing: content;
  outline: none;
}

#app * {
  scrollbar-width: none;
}

.panel {
  display: grid;
  gap: 8px;
  width: 290px;
  max-height: 90dvh;
  overflow: auto;
}

.panel h2 {
  margin: 12px 0 0;
  font: 16px Inter-SemiBold;
}

.panel p {
  margin: 0;
}

.panel label {
  display: flex;
  justify-content: space-between;
}

.panel select {
  width: 130px;
}

.panel button {
  display: grid;
  padding: 6px 10px;
  text-align: left;
}

.pickerInput {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  padding: 0 12px;
  border: 1px solid gray;
  border-radius: 12px;
  background: none;
  font: 18px Inter-Regular;
}

.shareSheet {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  align-items: center;
  background: #000b;
}

.shareSheet button {
  min-height: 48px;
  margin: 8px 4px;
  padding: 0 16px;
}

.shareSheet iframe {
  box-sizing: border-box;
  flex: 1;
  width: min(100%, 800px);
  padding: min(32px, 2vw);
  border: 0;
  background: white;
  color-scheme: light;
}

@media (max-width: 760px) {
  .panel {
    display: none;
  }
}

@media (max-width: 500px) {
  #app {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
}
