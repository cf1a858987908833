.calendar {
  display: grid;
  grid-template: 44px 28px repeat(6, 42px) / repeat(7, 1fr);
  place-items: center;
}
.calendar :is(input, button) {
  padding: 0;
  border: 0;
  font: 17px Commissioner-Medium;
  color: inherit;
  background: none;
}
.calendar input {
  grid-column: span 5;
  justify-self: start;
  font-family: Commissioner-SemiBold;
}
.calendar button {
  width: 40px;
  height: 40px;
  border-radius: 50%;
}
.calendar button:disabled {
  opacity: 0.3;
}
.calendar button[aria-pressed='true'] {
  color: light-dark(#fff, #252233);
  background: light-dark(#252233, #a0f5a0);
}
.calendar small {
  color: light-dark(#646872, #a5a3b5);
}
