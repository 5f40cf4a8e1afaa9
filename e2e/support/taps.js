/**
 * Runs in the page. The app takes two quick taps on one spot for a double tap, and Playwright is
 * quicker than a person. So each tapped spot is covered for a moment, which Playwright waits out.
 */
export function paceTaps() {
  function cover({ clientX, clientY }) {
    const patch = document.createElement('tapped-spot');
    patch.style = `position: fixed; z-index: 9; left: ${clientX - 25}px; top: ${clientY - 25}px; width: 50px; height: 50px`;
    document.body.append(patch);
    // An animation ends by the real clock, which a test may have replaced.
    patch.animate([], 450).finished.then(() => patch.remove());
  }
  addEventListener('click', cover, { capture: true });
}

/**
 * Two taps on the spot where `locator` is, stamped 200 ms apart however busy the machine is.
 * Sign in without `at` for this, since Playwright's fake clock stamps each event as it is read.
 */
export async function doubleTap(locator) {
  const page = locator.page();
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const spot = {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    button: 'left',
    clickCount: 1,
  };
  const devtools = await page.context().newCDPSession(page);
  const first = Date.now() / 1000;
  for (const timestamp of [first, first + 0.2]) {
    await page.locator('tapped-spot').evaluateAll((all) => all.forEach((one) => one.remove()));
    for (const type of ['mousePressed', 'mouseReleased'])
      await devtools.send('Input.dispatchMouseEvent', { ...spot, type, timestamp });
    await page.waitForTimeout(200);
  }
}
