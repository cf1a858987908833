:root {
  color-scheme: light dark;
  font:
    14px Commissioner-Medium,
    sans-serif;
}
body {
  margin: 0;
  color: light-dark(#252233, #f4f3f8);
  background: light-dark(#dfe2e8, #08070d);
}
#root {
  display: flex;
  height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: 32px;
}

.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.phone :is(input, textarea) {
  outline: none;
}
/* A phone tints a selection and keeps the color of its text. */
.phone ::selection {
  background: rgb(128 128 128 / 30%);
}
/* A multiline input grows with its text on a phone. */
.phone textarea {
  field-sizing: content;
}
/* A covered screen keeps its layout on a phone. With a size of zero, its list would render every row. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
.panel {
  display: none;
}

@media (min-width: 760px) {
  .phone {
    width: 390px;
    height: min(844px, 100dvh - 24px);
    border-radius: 44px;
    box-shadow: 0 0 0 6px #252233;
  }
  .panel {
    display: grid;
    width: 270px;
    gap: 10px;
    padding: 20px;
    border-radius: 16px;
    background: light-dark(#fff, #201d2d);
  }
  .panel h1 {
    margin: 0;
    font: 18px Commissioner-Bold;
  }
  .panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .panel :is(select, button) {
    padding: 7px 8px;
    border: 0;
    border-radius: 8px;
    font: inherit;
    color: inherit;
    background: light-dark(#eef1f2, #2c2940);
  }
  .panel select {
    width: 150px;
  }
}

/* Widths are rounded, so a fraction of a pixel must not turn the last digit into an ellipsis. */
.phone [data-testid='shrink-to-fit'] {
  text-overflow: clip;
}
