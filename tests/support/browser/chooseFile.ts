import type { BrowserApp } from "./BrowserApp";

/** Presses the button `buttonName` and gives the picker that it opens a file containing `text`. */
export async function chooseFile(app: BrowserApp, buttonName: string, text: string) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.pressButton(buttonName),
  ]);
  await fileChooser.setFiles({
    name: "spring-fleet.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
}
