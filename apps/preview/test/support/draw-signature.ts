/** Draws a looping line across the page's signature area. */
export async function drawSignature(page) {
  const signatureArea = page.getByLabel('Signature area');
  await signatureArea.scrollIntoViewIfNeeded();
  const { x, y, height } = await signatureArea.boundingBox();
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  for (let step = 1; step <= 24; step++) {
    await page.mouse.move(x + 40 + step * 8 + Math.cos(step) * 16, y + height / 2 + Math.sin(step) * 36);
  }
  await page.mouse.up();
}
