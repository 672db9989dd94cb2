.phone {
  position: relative;
  align-self: flex-start;
  padding: 10px;
  border-radius: 58px;
  background: #05070d;
  box-shadow:
    0 0 0 2px #59647c,
    0 24px 60px rgb(16 25 46 / 35%);
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 48px;
}

/* The camera cut-out and the home indicator, inside the safe-area insets. */
.phone::before,
.phone::after {
  position: absolute;
  left: 50%;
  border-radius: 16px;
  content: '';
  pointer-events: none;
  translate: -50%;
}

.phone::before {
  top: 20px;
  width: 104px;
  height: 28px;
  background: #05070d;
}

.phone::after {
  bottom: 18px;
  width: 134px;
  height: 5px;
  background: #8591ab;
}
