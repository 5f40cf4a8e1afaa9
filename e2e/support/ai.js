/** Lets the next call of a function reach the server, and loses its answer on the way back. */
export const loseNextAnswer = (page, name) =>
  page.route(`**/${name}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

/** Does `action`, and resolves once the server has answered the call that it makes. The app hears nothing. */
export async function withholdAnswer(page, name, action) {
  let answered;
  const hasAnswered = new Promise((resolve) => (answered = resolve));
  await page.route(`**/${name}`, (route) => route.fetch({ timeout: 0 }).then(answered), {
    times: 1,
  });
  await action();
  await hasAnswered;
}
