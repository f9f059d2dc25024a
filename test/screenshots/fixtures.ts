import {existsSync} from 'node:fs';
import path from 'node:path';

import {seedDemoAccount} from '../../dev/demo';
import {runPython} from '../../dev/stack/backend';
import {DEV_DIRECTORY} from '../../dev/stack/paths';
import {DEMO_EMAIL, TEST_PASSWORD} from '../../dev/testLogins';
import {waitForMail, type TestAccount} from '../e2e/harness';
import {test as mediaTest} from '../e2e/mediaSteps';
import {authenticateAccount} from '../support/testAccount';
import {createRecorder, type CaptureState} from './recorder';
import {createTranslatedPage, type TranslatedPage} from './translatedPage';
import {BASE_VARIANT} from './variants';

/** 60 characters, the most that a spot's name can have. */
export const LONG_SPOT_NAME =
  'The left behind the old lighthouse past the second farm gate';

interface Fixtures {
  app: TranslatedPage;
  captureState: CaptureState;
  /** `account`, with its address confirmed. */
  confirmedAccount: TestAccount;
  /** The two-year demo journal. Flows share it, so none may change it. */
  demoAccount: TestAccount;
  /** The paths of a few pictures of waves. */
  picturePaths: string[];
}

export const test = mediaTest.extend<Fixtures>({
  app: ({page, locale}, provide) =>
    provide(createTranslatedPage(page, locale!)),

  async captureState({page, locale}, provide, {title}) {
    const recorder = await createRecorder(page, title, locale!);
    await provide(recorder.captureState);
    recorder.writeReports();
  },

  async confirmedAccount({account, stack}, provide) {
    const {code} = await waitForMail(stack.mailboxFile, account.email);
    await account.api.post('/account/email/confirm', {code});
    await provide(account);
  },

  async demoAccount({stack}, provide) {
    await seedDemoAccount(stack);
    const account = await authenticateAccount(stack.apiUrl, 'login', {
      email: DEMO_EMAIL,
      password: TEST_PASSWORD,
    });
    await account.api.patch('/account', {themeId: BASE_VARIANT.themeId});
    await provide(account);
  },

  async picturePaths({stack}, provide) {
    const paths = [7, 12, 17, 9].map(hour =>
      path.join(stack.directory, `${hour}.jpg`),
    );
    if (!paths.every(existsSync)) {
      const script = path.join(DEV_DIRECTORY, 'demo/pictures.py');
      await runPython(stack, [script, ...paths]);
    }
    await provide(paths);
  },
});
