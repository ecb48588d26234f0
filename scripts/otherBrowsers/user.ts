import { By, type WebDriver, type WebElement } from 'selenium-webdriver';

const PATIENCE_MS = 20_000;
const SHOWN = 'not(ancestor::*[@data-covered or @aria-hidden="true"])';

/** Uses the app through WebDriver, by spoken labels. */
export class User {
  constructor(
    readonly driver: WebDriver,
    private readonly site: string,
  ) {}

  visits(path: string): Promise<void> {
    return this.driver.get(this.site + path);
  }

  /** The words are on screen, and nothing covers them. */
  async seesInView(words: string): Promise<void> {
    const isInView = async (): Promise<boolean> =>
      this.driver.executeScript(
        `const { x, y } = arguments[0].getClientRects()[0];
         return arguments[0].contains(document.elementFromPoint(x + 4, y + 8));`,
        await this.sees(words),
      );
    await this.driver.wait(isInView, PATIENCE_MS, `${words} is out of view`);
  }

  sees(words: string): Promise<WebElement> {
    return this.find(
      `text()[contains(., "${words}")] and not(ancestor-or-self::*[@aria-live])`,
    );
  }

  control(label: string, role?: string): Promise<WebElement> {
    const named = `(@aria-label="${label}" or starts-with(@aria-label, "${label}，"))`;
    return this.find(
      `${named} and ${role ? `@role="${role}"` : 'not(@role="tab")'}`,
    );
  }

  async presses(label: string, role?: string): Promise<void> {
    await (await this.control(label, role)).click();
  }

  async types(label: string, ...keys: string[]): Promise<void> {
    await (await this.control(label)).sendKeys(...keys);
  }

  find(condition: string): Promise<WebElement> {
    const locator = By.xpath(`//body//*[${condition} and ${SHOWN}]`);
    const first = async (): Promise<WebElement | undefined> =>
      (await this.driver.findElements(locator))[0];
    return this.driver.wait<WebElement>(first, PATIENCE_MS, condition);
  }
}
