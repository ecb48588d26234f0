import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Point = [x: number, y: number];

/** Uses the app as a person would, by spoken labels. Shared by tests, the benchmark and the screenshots. */
export class Driver {
  constructor(readonly page: Page) {}

  control(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  heading(name: string | RegExp): Locator {
    return this.control(name, 'heading');
  }

  /** An element of the screen on top; covered screens stay in the DOM. */
  shown(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  get articleRows(): Locator {
    return this.control(/^第[^，]+条，/);
  }

  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.control(name, role).first().click();
  }

  async launch(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.press('我已了解');
  }

  async jumpTo(text: string): Promise<void> {
    await this.control('条号', 'textbox').fill(text);
    await this.press('跳转');
  }

  /** Types into the search field, from any tab. */
  async search(query: string): Promise<void> {
    await this.press('搜索', 'tab');
    await this.control('搜索法条', 'textbox').fill(query);
  }

  /** Sets the browser's default font size, as its settings page does. */
  async scaleText(scale: number): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * scale },
    });
  }

  /** Drags a finger in a straight line, and returns a function that lifts it. */
  drag(
    [fromX, fromY]: Point,
    [toX, toY]: Point,
  ): Promise<() => Promise<unknown>> {
    const steps = 10;
    return this.dragThrough(
      Array.from({ length: steps + 1 }, (_, step) => [
        fromX + ((toX - fromX) * step) / steps,
        fromY + ((toY - fromY) * step) / steps,
      ]),
    );
  }

  /** A thumb's arc up and to the left, whose slope goes from one angle to another, in degrees. */
  async arc(
    [x, y]: Point,
    from: number,
    to: number,
    length: number,
  ): Promise<void> {
    const steps = 24;
    const points: Point[] = [[x, y]];
    for (let step = 0; step < steps; step++) {
      const slope = ((from + ((to - from) * step) / steps) * Math.PI) / 180;
      x -= (Math.cos(slope) * length) / steps;
      y -= (Math.sin(slope) * length) / steps;
      points.push([x, y]);
    }
    const lift = await this.dragThrough(points);
    await lift();
  }

  private async dragThrough(points: Point[]): Promise<() => Promise<unknown>> {
    const session = await this.page.context().newCDPSession(this.page);
    for (const [step, [x, y]] of points.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    return () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
  }

  /** Two touches, stamped 150 ms apart however slowly they arrive. The screen answers the first before the second lands. */
  async doubleTap(control: Locator): Promise<void> {
    await control.click({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    const start = Date.now() / 1000;
    for (const timestamp of [start, start + 0.15]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
        timestamp,
      });
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
      await this.page.waitForTimeout(250);
    }
  }

  async swipe(from: Point, to: Point): Promise<void> {
    const lift = await this.drag(from, to);
    await lift();
  }
}
