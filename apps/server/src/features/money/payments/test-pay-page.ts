import escapeHtml from 'escape-html';

const OUTCOMES = {
  paid: 'This test payment went through.',
  failed: 'This test payment failed. From your order you can try again or pay cash.',
  stale: 'This order is no longer waiting for payment.',
};

interface TestPayPage {
  restaurantName: string;
  orderNumber: string;
  amount: string;
  state: 'pending' | keyof typeof OUTCOMES;
  orderUrl: string;
}

const STYLE = /* css */ `
  @font-face { font-family: Inter; src: url(/app/fonts/inter-400.woff2); font-display: swap }
  @font-face { font-family: Inter; font-weight: 600; src: url(/app/fonts/inter-600.woff2); font-display: swap }
  :root { --ground: #fbf7f1; --card: #fff; --text: #201812; --accent: #c42e14; --note: #fdf0d2 }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #15110e; --card: #221c18; --text: #f8f2ea; --accent: #ff7f5e; --note: #40320f }
  }
  body { margin: 0; padding: 16px; font: 16px/1.5 Inter, sans-serif; background: var(--ground); color: var(--text) }
  main, form { display: grid; gap: 12px }
  main { max-width: 380px; margin: 8vh auto; padding: 24px; border-radius: 20px; background: var(--card); text-align: center }
  h1, p { margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 24px; font-weight: 600 }
  .amount { font-size: 40px; font-weight: 600; font-variant-numeric: tabular-nums }
  .note { padding: 12px; border-radius: 14px; background: var(--note) }
  button, a { padding: 14px; border-radius: 14px; font: inherit; font-weight: 600; color: var(--accent); cursor: pointer }
  button { border: 1px solid; background: none }
  button[value='PAID'] { border-color: var(--accent); background: var(--accent); color: var(--card) }
`;

export function testPayPage({
  restaurantName,
  orderNumber,
  amount,
  state,
  orderUrl,
}: TestPayPage): string {
  const form = /* html */ `<form method="post">
      <button name="status" value="PAID">Pay ${escapeHtml(amount)}</button>
      <button name="status" value="EXPIRED">Make this payment fail</button>
    </form>`;

  return /* html */ `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test payment</title>
  <link rel="icon" href="/app/icons/favicon.png">
  <style>${STYLE}</style>
</head>
<body>
  <main>
    <h1>Test payment</h1>
    <p>${escapeHtml(restaurantName)}, order ${escapeHtml(orderNumber)}</p>
    <p class="amount">${escapeHtml(amount)}</p>
    <p class="note">This is a test. It moves no money.</p>
    ${state === 'pending' ? form : `<p role="status">${OUTCOMES[state]}</p>`}
    <a href="${escapeHtml(orderUrl)}">Back to your order</a>
  </main>
</body>
</html>`;
}
