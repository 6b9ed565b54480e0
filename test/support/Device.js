import { getCodeReference } from '@batchslate/functions/signIn/signInCodes';
import { backend } from './backend.js';
import { readSignInCode } from './testBackend.js';
import { APP_URL } from './webApp.js';

const CONTEXT_OPTIONS = {
  baseURL: APP_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Asia/Dhaka',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** One person's browser, driven by the roles and labels that they would see or hear. */
export class Device {
  static async open(browser, contextOptions) {
    const context = await browser.newContext({ ...CONTEXT_OPTIONS, ...contextOptions });
    return new this(await context.newPage());
  }

  constructor(page) {
    this.page = page;
    this.context = page.context();
  }

  close() {
    return this.context.close();
  }

  /** A string `name` must match whole; pass a RegExp to match a part. */
  findRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  findButton(name) {
    return this.findRole('button', name);
  }

  findText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  findField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  tapButton(name) {
    return this.findButton(name).last().click();
  }

  tapTab(name) {
    return this.findRole('tab', name).click();
  }

  fillField(label, text) {
    return this.findField(label).fill(text);
  }

  fillSearch(text) {
    return this.findRole('searchbox').last().fill(text);
  }

  async chooseOption(fieldLabel, optionName) {
    await this.tapButton(new RegExp(`^${fieldLabel}: `));
    await this.findRole('radio', optionName).click();
  }

  async chooseOptions(fieldLabel, optionNames) {
    await this.tapButton(new RegExp(`^${fieldLabel}: `));
    for (const name of optionNames) await this.findRole('checkbox', name).click();
    await this.tapButton('Done');
  }

  async chooseAction(title, actionLabel) {
    await this.tapButton(`Actions for ${title}`);
    await this.tapButton(actionLabel);
  }

  async chooseFilter(filterLabel, optionName) {
    await this.tapButton('Filters');
    await this.chooseOption(filterLabel, optionName);
    await this.tapButton('Show results');
  }

  async chooseFile(buttonName, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(buttonName)]);
    await chooser.setFiles(file);
  }

  async dragButton(sourceName, targetName) {
    await this.findButton(sourceName).hover();
    const { x, y, width, height } = await this.findButton(targetName).boundingBox();
    await this.page.mouse.down();
    await this.findButton(sourceName.replace('Drag', 'Dragging')).waitFor();
    await this.page.mouse.move(x + width / 2, y + height, { steps: 25 });
    await this.page.mouse.up();
  }

  /** Returns all of the app's stored keys and values as one text. */
  readStorage() {
    return this.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('batchslate/'))
        .join(),
    );
  }

  listStoredFiles() {
    return this.page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
  }

  async requestCode(email) {
    await this.fillField('E-mail', email);
    await this.tapButton('Send code');
  }

  async enterMailedCode(email) {
    await this.findField('Six-digit code').waitFor();
    await this.fillField('Six-digit code', readSignInCode(email));
  }

  async signIn({ email }) {
    // Lifts the 30-second limit, so that one person can sign in on two devices.
    await getCodeReference(backend.firestore, email).delete();
    await this.requestCode(email);
    await this.enterMailedCode(email);
    await this.findText('The staff room for your institute').waitFor({ state: 'hidden' });
  }
}
