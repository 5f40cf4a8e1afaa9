import { STORE_EVENTS } from '../controls.js';

const CHOICES = {
  renewing: ['cancel', 'changePlan'],
  cancelled: ['resume'],
};

const button = (event) => `<button name="event" value="${event}">${STORE_EVENTS[event]}</button>`;

/** Stands in for the store's own subscriptions page, which "Manage in the store" opens. */
export const managePage = ({ plan, nextPlan, state, paidUntil }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test store</title>
<style>
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
body { max-width: 420px; margin: auto; padding: 32px 24px }
form { display: grid; gap: 8px }
button { min-height: 52px; border: 0; border-radius: 16px; font: inherit; font-weight: 700 }
</style>
<main>
<h1>Test store</h1>
<p>Demilune by the ${plan}${nextPlan ? `, then by the ${nextPlan}` : ''}: ${state}.
Paid until ${new Date(paidUntil).toDateString()}.</p>
<form method="post">${(CHOICES[state] ?? ['renew']).map(button).join('')}</form>
</main>
</html>`;
