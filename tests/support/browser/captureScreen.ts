import type { Page } from "@playwright/test";

const LAYOUT_DELAY_MS = 700;
const THEME_DELAY_MS = 300;
const PHONES = [
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

/** Saves the current screen in both themes at both phone sizes, as screenshots/`name`.*.png. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${name}.${colorScheme}-${viewport.width}.png`,
        style: '[aria-label="Open simulator"] { display: none }',
      });
    }
  }
}
