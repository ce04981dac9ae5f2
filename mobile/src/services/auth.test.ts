import { i18n } from '../i18n';
import { apiStub, arrangeSession } from '../testing';
import { fetchMe } from './auth';

it("sends the app's language with GET /me", async () => {
  arrangeSession();
  await i18n.changeLanguage('de-AT');

  await fetchMe({});

  expect(apiStub.getRequests('GET /me')).toMatchObject([{ language: 'de-AT' }]);
});
