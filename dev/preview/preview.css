@font-face {
  font-family: 'Montserrat-Medium';
  src: url('../../src/assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: 'Montserrat-SemiBold';
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: 'Montserrat-Bold';
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../../src/assets/fonts/JetBrainsMono-Medium.ttf');
}

body {
  margin: 0;
  background: #d9dbe9;
  color: #141938;
  font:
    14px/1.5 Montserrat-Medium,
    sans-serif;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 24px;
}

.phone {
  position: relative;
  display: flex;
  overflow: hidden;
  border-radius: 28px;
  box-shadow: 0 12px 40px #0f142833;
}

.phone :is(input, textarea):focus {
  outline: none;
}

.large-text [data-is-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

.panel,
.camera {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 20px;
}

.panel {
  width: 260px;
  border-radius: 16px;
  background: #fff;
}

:is(.panel, .camera) :is(h2, p) {
  margin: 0;
}

:is(.panel, .camera) h2 {
  font:
    16px Montserrat-SemiBold,
    sans-serif;
}

.panel code {
  display: block;
  font:
    12px/1.6 JetBrainsMono-Medium,
    monospace;
  user-select: all;
}

.camera {
  position: absolute;
  inset: 0;
  z-index: 1;
  justify-content: center;
  background: #000;
  color: #fff;
}

.camera label {
  display: grid;
  gap: 4px;
}

.camera button,
.camera input,
.panel select {
  padding: 12px;
  border: 0;
  border-radius: 10px;
  background: #e9edf8;
  color: #141938;
  font: inherit;
}

/* In a phone-sized window, the app fills the window and the panel follows below it. */
@media (max-width: 480px) {
  .preview {
    padding: 0;
  }
  .phone {
    width: 100vw !important;
    height: 100dvh !important;
    border-radius: 0;
  }
}
