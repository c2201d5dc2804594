@font-face {
  font-family: Inter-Regular;
  src: url(../../src/shared/assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(../../src/shared/assets/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(../../src/shared/assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(../../src/shared/assets/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #0c0c18;
  color: #e6e7f5;
  font: 13px/1.4 Inter-Regular, sans-serif;
}
#phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
}
#app {
  display: flex;
  height: 100%;
}
#app * {
  scrollbar-width: none;
}

#shade {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 4px;
}
#shade button {
  display: grid;
  padding: 10px 14px;
  border: 0;
  border-radius: 16px;
  background: #f1f1f7;
  color: #14142b;
  font: inherit;
  text-align: left;
  box-shadow: 0 4px 16px #0008;
}

#panel {
  display: none;
  width: 340px;
  max-height: 100%;
  overflow-y: auto;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 8px;
  border: 1px solid #33345a;
  border-radius: 8px;
}
#panel p {
  width: 100%;
  margin: 0;
}
#panel button,
#panel input {
  padding: 4px 8px;
  border: 1px solid #565a86;
  border-radius: 6px;
  background: #1c1d36;
  color: inherit;
  color-scheme: dark;
  font: inherit;
}
#panel button[aria-pressed='true'] {
  background: #4f46e5;
}
#panel a {
  color: #a9a4ff;
}

@media (min-width: 500px) {
  #phone {
    width: 390px;
    max-height: 844px;
    border-radius: 20px;
    outline: 1px solid #33345a;
  }
}
@media (min-width: 800px) {
  #panel {
    display: block;
  }
}

.waiting {
  padding: 24px;
  color: #fff;
  font: 18px Inter-Regular, sans-serif;
}
