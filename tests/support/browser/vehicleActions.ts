import type { BrowserApp } from "./BrowserApp";

/** Opens the Tire Map of `unitNumber` from Admin Home. */
export async function openTireMap({ page }: BrowserApp, unitNumber: string) {
  await page.getByRole("button", { name: `${unitNumber},` }).click();
}

export async function pressTire({ page }: BrowserApp, position: string) {
  await page.getByTestId(`sensor-tile-${position}`).filter({ visible: true }).click();
}

export async function fillField({ page }: BrowserApp, name: string, text: string) {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function scanQrCode({ page }: BrowserApp, content: string) {
  await page.getByTestId("camera").waitFor();
  await page.evaluate((qrContent) => globalThis.simulator.qrScans.emit(qrContent), content);
}

/** Waits until auto-learn lists `sensorId`, then adds 41 kPa to its tire. */
export async function inflateTire({ page }: BrowserApp, sensorId: string) {
  await page.getByRole("radio", { name: sensorId }).waitFor();
  await page.evaluate((id) => globalThis.simulator.sensors.getSensor(id).addAir(41), sensorId);
  await page.getByText("Rose 6 psi").waitFor();
}
