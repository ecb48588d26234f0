// Runs the main jobs on the production build in Firefox and WebKitGTK. See docs/web.md.
import { preview } from 'vite';
import { BROWSERS } from './browsers';
import { JOBS } from './jobs';
import { User } from './user';

async function main(): Promise<void> {
  for (const [browser, withBrowser] of Object.entries(BROWSERS)) {
    const server = await preview({ preview: { port: 0 } });
    await withBrowser(async driver => {
      const user = new User(driver, server.resolvedUrls?.local[0] ?? '');
      await driver.manage().window().setRect({ width: 500, height: 900 });
      const offline = async (): Promise<void> => {
        await user.visits('');
        await user.sees('全部离线可读');
        await server.close();
        await user.visits('articles/civil-code-1077');
        await user.sees('1077 / 1260');
      };
      const jobs: typeof JOBS = { ...JOBS, offline };
      for (const [job, run] of Object.entries(jobs)) {
        try {
          await run(user);
          console.log(`${browser}: ${job}: ok`);
        } catch (error) {
          console.error(`${browser}: ${job}: ${error}`);
          process.exitCode = 1;
        }
      }
    }).finally(() => server.close());
  }
}

void main();
