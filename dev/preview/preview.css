:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  margin: 0;
  background: light-dark(#fafaf9, #0c0a09);
}

main {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* A phone has no scroll bars and no focus ring around a text input. */
main * {
  scrollbar-width: none;
}

main input,
main textarea {
  outline: none;
}

aside {
  display: none;
}

@media (min-width: 800px) {
  body {
    background: light-dark(#e7e5e4, #1c1917);
  }

  main {
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
    box-shadow: 0 0 0 1px light-dark(#d6d3d1, #44403c);
  }

  aside {
    display: block;
    width: 340px;
    max-height: 100%;
    overflow-y: auto;
    font: 14px/20px Inter-Regular;
  }
}

aside h1 {
  margin: 0;
  font: 20px/26px Inter-Bold;
}

aside fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}

aside legend {
  margin-bottom: 6px;
  padding: 0;
  font-family: Inter-SemiBold;
}

aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

aside :is(button, select, textarea) {
  padding: 6px 10px;
  border: 1px solid light-dark(#d6d3d1, #44403c);
  border-radius: 8px;
  background: light-dark(#fff, #292524);
  font: inherit;
}

aside textarea {
  width: 100%;
  font-family: JetBrainsMono-Medium;
}

aside ul {
  margin: 0;
  padding-left: 20px;
}
