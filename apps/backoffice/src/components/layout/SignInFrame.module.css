.frame {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100dvh;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 24px;
  justify-content: space-between;
  padding: 32px 64px 32px 32px;
  clip-path: polygon(0 0, 100% 0, 100% calc(100% - 96px), calc(100% - 96px) 100%, 0 100%);
}

.panel > svg {
  align-self: center;
  max-width: 30rem;
  stroke-width: 2;
}

.form {
  display: grid;
  gap: 16px;
  place-self: center;
  width: min(24rem, 100%);
  padding: 16px;
}

@media (width < 48em) {
  .frame {
    grid-template: auto 1fr / 1fr;
  }
}
