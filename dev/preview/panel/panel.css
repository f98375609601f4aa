#panel {
  font:
    14px/20px BricolageGrotesque-Regular,
    sans-serif;
  color: #a2a4b1;

  h2,
  h3,
  strong,
  button {
    font-family: BricolageGrotesque-Bold, sans-serif;
    font-weight: normal;
  }
  h2 {
    margin: 4px 0;
    font-size: 20px;
    line-height: 26px;
    color: #fff;
  }
  h3 {
    margin: 0;
    font-size: 12px;
    letter-spacing: 0.6px;
    text-transform: uppercase;
    color: #b2ea47;
  }
  p {
    margin: 0;
    overflow-wrap: anywhere;
  }
  p[role='alert'] {
    color: #ff635a;
  }
  strong {
    display: block;
    color: #fff;
  }
  a {
    color: #d5d8e8;
  }
  section {
    display: grid;
    gap: 8px;
    margin-top: 10px;
    padding: 12px 14px;
    border: 1px solid #2d3672;
    border-radius: 16px;
    background: #161b3d;
  }
  label {
    display: flex;
    align-items: center;
    gap: 8px;
    color: #f8f9fc;
    cursor: pointer;
  }
  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: #94c23c;
  }
  .buttons {
    display: flex;
    gap: 6px;
  }
  button,
  input[type='text'] {
    flex: 1 1 auto;
    min-width: 0;
    min-height: 36px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    font-size: 14px;
    color: #f8f9fc;
    background: #252c5c;
  }
  button {
    cursor: pointer;
  }
  button:hover {
    color: #1a2151;
    background: #94c23c;
  }
}
