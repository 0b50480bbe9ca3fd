@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
  background: #101010;
  user-select: none;
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  padding: 12px 16px;
  border: 1px dashed #fdf5e6;
  border-radius: 12px;
  background: #393633;
  color: #fdf5e6;
  font: 13px 'Inter-Regular';
  overflow-wrap: anywhere;
  pointer-events: none;
}

.workbench {
  box-sizing: border-box;
  height: 100%;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  background: #393633;
  color: #fdf5e6;
  font: 13px 'Inter-Regular';
  color-scheme: dark;
}
.phone {
  width: 390px;
  height: min(844px, 100%);
  border: 8px solid #000;
  border-radius: 44px;
  box-sizing: content-box;
  background: #101010;
}
.panel {
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
  display: grid;
  gap: 10px;
}
.panel h1 {
  margin: 0;
  font: 24px 'BricolageGrotesque-Bold';
}
.panel p {
  margin: 0;
  color: #ffd5a9;
}
.panel label {
  display: grid;
  grid-template-columns: 1fr 160px;
  align-items: center;
}
.panel :is(select, input, button) {
  min-width: 0;
  padding: 7px 10px;
  border: 1px solid #57524d;
  border-radius: 8px;
  background: #1e1e1e;
  color: inherit;
  font: inherit;
}
.panel button {
  cursor: pointer;
}

/* A screen under another keeps its layout, as on a phone. With `display: none` a list measures its
   rows as 0 high and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone moves a transformed view without painting it again. */
[style*='translateX'] {
  will-change: transform;
}
