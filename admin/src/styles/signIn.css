.sign-in {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8vw;
  min-height: 100vh;
  padding: 24px;
  background: linear-gradient(var(--backdropTop), var(--backdropMiddle), var(--backdropBottom));
  form {
    width: 420px;
    padding: 36px;
    border: 1px solid var(--hairline);
    border-radius: 36px;
    background: var(--card);
  }
  .eyebrow {
    color: var(--link);
  }
  input,
  .button {
    min-height: 50px;
    padding-inline: 20px;
    border-radius: 25px;
  }
}
.orbit {
  display: grid;
  flex: none;
  place-items: center;
  width: 440px;
  height: 440px;
  border: 1px solid var(--orbitInner);
  border-radius: 50%;
  background: radial-gradient(
    closest-side,
    var(--orbitInner) 60%,
    var(--orbitOuter) 60.3% 78%,
    transparent 78.3%
  );
  > * {
    grid-area: 1 / 1;
  }
}
.orbit-center {
  padding: 32px;
  border-radius: 50%;
  background: linear-gradient(var(--paleLime), var(--lime));
}
.orbit-item {
  translate: calc(sin(var(--angle)) * 220px) calc(cos(var(--angle)) * -220px);
}
@media (width < 1020px) {
  .orbit {
    display: none;
  }
}
