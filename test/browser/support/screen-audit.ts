import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Runs in the page. Lists text that leaves the viewport or its box, and controls under 44 pt. */
function listLayoutFaults() {
  const faults: string[] = [];
  for (const element of document.querySelectorAll('#root *:not([aria-hidden="true"] *)')) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width === 0 || !element.checkVisibility({ opacityProperty: true })) continue;
    const description = element.ariaLabel ?? element.textContent;

    const isControl = ["button", "radio", "tab", "checkbox"].includes(element.role ?? "");
    if (isControl && Math.min(width, height) < 43.5) faults.push(`Small control: ${description}`);

    if (element.matches("div[dir=auto], h1")) {
      const overflowsBox =
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== "ellipsis";
      if (overflowsBox || left < 0 || right > innerWidth) {
        faults.push(`Clipped text: ${description}`);
      }
    }
  }
  return faults;
}

export async function auditScreen(page: Page, screenName: string) {
  // Lets sheets finish sliding in, since axe measures what is painted.
  await page.waitForTimeout(400);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );

  expect
    .soft([...seriousViolations, ...(await page.evaluate(listLayoutFaults))], screenName)
    .toEqual([]);
}
