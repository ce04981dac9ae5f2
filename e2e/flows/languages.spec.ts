import { de } from '../../mobile/src/i18n/de';
import { es } from '../../mobile/src/i18n/es';
import { getTaskRow, openChildHome } from '../support/childSteps';
import { openParentProfileWithTexts, signInWithTexts } from '../support/localizedSteps';
import { listReminders } from '../support/reminders';
import { openChildProfile, openTab, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('a German phone shows the day and its reminder in German', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Bett machen', stars: 5, dueTime: '17:30', reminderMinutes: 15 });
  const { page } = await openPhone({ locale: 'de-DE' });
  await signInWithTexts(page, de);
  await openChildProfile(page);

  await expect(page.getByText('Dienstag, 12. Januar')).toBeVisible();
  await expect(getTaskRow(page, 'Bett machen')).toContainText('17:30');
  await pressButton(page, 'Einschalten');
  await expect
    .poll(async () => (await listReminders(page))[0])
    .toMatchObject({ title: 'Mia, Zeit für eine Aufgabe', body: '„Bett machen“ ist um 17:30 dran.' });
});

test('a German phone goes from a task to its approval in German', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Bett machen', stars: 5 });
  const { page } = await openPhone({ locale: 'de-DE' });
  await signInWithTexts(page, de);
  await openChildProfile(page);

  await getTaskRow(page, 'Bett machen').click();
  await pressButton(page, 'Fertig');
  await expect(page.getByText('5 Sterne gehören dir, sobald deine Eltern Ja sagen.')).toBeVisible();
  await pressButton(page, 'Zurück zu meinem Tag');
  await pressButton(page, 'Profil wechseln');
  await openParentProfileWithTexts(page, de);
  await pressButton(page, 'Bett machen von Mia bestätigen');

  await expect(page.getByText('Mia bekommt 5 Sterne')).toBeVisible();
});

test('a Mexican phone goes from a task to the feed in Spanish', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Hacer la cama', stars: 1, dueTime: '17:30' });
  const { page } = await openPhone({ locale: 'es-MX' });
  await signInWithTexts(page, es);
  await openChildProfile(page);

  await expect(page.getByText('martes, 12 de enero')).toBeVisible();
  await expect(getTaskRow(page, 'Hacer la cama')).toContainText(/5:30\sp\.\s?m\./);

  await getTaskRow(page, 'Hacer la cama').click();
  await pressButton(page, 'Listo');
  await expect(page.getByText('Tendrás 1 estrella cuando un adulto diga que sí.')).toBeVisible();
  await pressButton(page, 'Volver a mi día');
  await pressButton(page, 'Cambiar de perfil');
  await openParentProfileWithTexts(page, es);
  await pressButton(page, 'Aprobar Hacer la cama de Mia');
  await openTab(page, 'Familia');

  await expect(page.getByText('Mia terminó Hacer la cama')).toBeVisible();
});

test('a British phone shows English with its own date order and clock', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed', dueTime: '17:30' });
  const phone = await openPhone({ locale: 'en-GB' });

  await openChildHome(phone);

  await expect(phone.page.getByText(/^Tuesday,? 12 January$/)).toBeVisible();
  await expect(getTaskRow(phone.page, 'Make your bed')).toContainText('17:30');
});

test('a phone in an untranslated language shows English', async ({ openPhone }) => {
  const { page } = await openPhone({ locale: 'fr-FR' });

  await expect(page.getByRole('button', { name: 'Create a family' })).toBeVisible();
});

test("the open app follows a change of the phone's language list", async ({ openPhone }) => {
  const { page } = await openPhone();
  await expect(page.getByRole('button', { name: 'Create a family' })).toBeVisible();

  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['ca-ES', 'es-ES', 'en-US'] });
    dispatchEvent(new Event('languagechange'));
  });

  await expect(page.getByRole('button', { name: 'Crear una familia' })).toBeVisible();
});
