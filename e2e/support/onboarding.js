/** Fills the fields of one onboarding step by their labels, makes its choice, and goes on. */
export async function answer(app, { choose, ...fields } = {}) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
  if (choose) await app.page.getByRole('radio', { name: choose }).click();
  await app.button('Continue').click();
}
