// A new family's first week, through the screens only. The expected figures follow from docs/rules.md:
//
//                                 Mon   Tue   Wed   Thu      Fri      Sat      Sun
// Mia  bed (3 stars)              done  done  done  done     done     done     done
//      table (5), in turns        done        done  done              done
//      other                                                 -30
//      balance                    8     11    14*   27       0        8        11
// Leo  bed (3)                    done  done  done  excused  done     missed   done
//      table (5), in turns              done        excused  missed            done
//      other                                                          -4
//      balance                    3     11    14    14       17       13       21
// Ava  get dressed (2)            done  done  done  done     done     done     done
//      other                                                 -10               +5
//      balance                    2     4     6     8        0        2        9
//
// * Wednesday's table is submitted offline, and paid on Thursday.
import { openChildDay, runInstanceAction } from '../support/childDaySteps';
import { dismissCelebration, getTaskRow, pickPhoto, submitWithoutPhoto, submitWithPhoto } from '../support/childSteps';
import { recordSpeech } from '../support/pictureMode';
import { askToJoin, SECOND_PARENT } from '../support/settingsSteps';
import {
  chooseOption,
  enterPin,
  fillField,
  joinByCode,
  openChildProfile,
  openParentProfile,
  openTab,
  pressButton,
  selectOption,
  setAppVisibility,
  setUpFamily,
  signUp,
  switchProfile,
  toggleCheckboxes,
} from '../support/steps';
import { expect, test } from '../support/test';
import { addChild, approveAll, approveSubmission, expectBalances, submitAsChild } from '../support/weekSteps';

const BED = 'Make your bed';
const DRESS = 'Get dressed';
const TABLE = 'Clear the table';
const ICE_CREAM = 'Ice cream';
const STORY = 'An extra bedtime story';

const EXPECTED_STATISTICS = [
  { name: 'Mia', percent: 100, earned: 41, spent: 30, streak: 7 },
  { name: 'Leo', percent: 78, earned: 25, spent: 0, streak: 1 },
  { name: 'Ava', percent: 100, earned: 19, spent: 10, streak: 7 },
];

test('two parents and three children use three phones for a week', async ({ openPhone, clock }) => {
  test.slow();
  await clock.setNow('2027-01-11T06:30:00-05:00');
  // Leo and Ava have no phone, and use Mom's.
  const { page: momPage } = await openPhone();
  const { page: dadPage } = await openPhone();
  const miaPhone = await openPhone();
  const miaPage = miaPhone.page;

  /** Keeps the apps in the background until `localDateTime`. Dad's profile is locked by then, so he enters his PIN. */
  async function resumeAt(localDateTime: string): Promise<void> {
    const pages = [momPage, dadPage, miaPage];
    await Promise.all(pages.map((page) => setAppVisibility(page, 'hidden')));
    await clock.setNow(`${localDateTime}:00-05:00`);
    await Promise.all(pages.map((page) => setAppVisibility(page, 'visible')));
    await enterPin(dadPage, SECOND_PARENT.pin);
  }

  const inviteCode = await test.step('Mom sets up the family, its tasks and its rewards', async () => {
    await signUp(momPage);
    await setUpFamily(momPage);
    const code = await momPage.getByText(/^[A-Z0-9]{6}$/).innerText();
    await pressButton(momPage, "Let's go");
    await addChild(momPage, 'Leo', 2019);
    await addChild(momPage, 'Ava', 2023);

    await pressButton(momPage, 'Browse ideas');
    await selectOption(momPage, 'Mia');
    await toggleCheckboxes(momPage, [BED]);
    await selectOption(momPage, 'Leo');
    await toggleCheckboxes(momPage, [BED]);
    await selectOption(momPage, 'Ava');
    await toggleCheckboxes(momPage, [DRESS]);
    await selectOption(momPage, 'Rewards');
    await toggleCheckboxes(momPage, [ICE_CREAM, STORY]);
    await pressButton(momPage, 'Add 2 tasks and 2 rewards');

    await openTab(momPage, 'Tasks');
    await pressButton(momPage, 'Add task');
    await fillField(momPage, 'Title', TABLE);
    await toggleCheckboxes(momPage, ['Mia', 'Leo']);
    await momPage.getByRole('switch', { name: 'Photo required' }).click();
    await pressButton(momPage, 'More options');
    await chooseOption(momPage, 'Sharing', 'Take turns');
    await pressButton(momPage, 'Save task');

    await openTab(momPage, 'Settings');
    await pressButton(momPage, 'Members');
    await pressButton(momPage, /^Ava, Level/);
    await momPage.getByRole('switch', { name: 'Picture mode' }).click();
    await pressButton(momPage, 'Save');
    await expect(momPage.getByRole('switch', { name: 'Picture mode' })).toBeHidden();
    await pressButton(momPage, 'Back');
    await openTab(momPage, 'Review');
    return code;
  });

  await test.step("Dad and Mia's phone join", async () => {
    await askToJoin(dadPage, inviteCode);
    await pressButton(momPage, 'Approve Dad as a parent');
    await pressButton(momPage, 'Yes, let them in');
    await openParentProfile(dadPage, SECOND_PARENT);

    await joinByCode(miaPage, inviteCode, ['Mia']);
    await expect(miaPage.getByText('Leo')).toBeHidden();
    await openChildProfile(miaPage);
    await switchProfile(momPage);
  });

  await test.step('Monday: the first tasks, a photo and a goal', async () => {
    const spokenTexts = recordSpeech(momPage);
    await submitWithoutPhoto(miaPage, BED);
    await submitAsChild(momPage, 'Leo', BED);
    await submitAsChild(momPage, 'Ava', DRESS);
    expect(spokenTexts[0]).toContain(DRESS);
    await approveAll(dadPage, 3);
    await dismissCelebration(miaPage, 'First task!');

    await resumeAt('2027-01-11T17:45');
    await submitWithPhoto(miaPage, TABLE);
    await approveSubmission(dadPage, TABLE, 'Mia');
    await openTab(miaPage, 'Shop');
    await selectOption(miaPage, 'My goal');
    await pressButton(miaPage, `Pin ${ICE_CREAM} as my goal`);
    await expect(miaPage.getByText('8 of 30 stars')).toBeVisible();
    await openTab(miaPage, 'Today');
    await expectBalances(dadPage, { Mia: 8, Leo: 3, Ava: 2 });
  });

  await test.step("Tuesday: Leo's turn is sent back, and he tries again", async () => {
    await resumeAt('2027-01-12T07:30');
    await submitWithoutPhoto(miaPage, BED);
    await expect(getTaskRow(miaPage, TABLE)).toBeHidden();
    await submitAsChild(momPage, 'Leo', BED, 'First task!');
    await submitAsChild(momPage, 'Ava', DRESS, 'First task!');
    await approveAll(dadPage, 3);

    await resumeAt('2027-01-12T18:30');
    await openChildProfile(momPage, 'Leo');
    await submitWithPhoto(momPage, TABLE);
    await pressButton(dadPage, `Reject ${TABLE} for Leo`);
    await fillField(dadPage, 'Note (optional)', 'The glasses too, please');
    await pressButton(dadPage, 'Send back');
    await getTaskRow(momPage, TABLE).click();
    await expect(momPage.getByText('The glasses too, please').last()).toBeVisible();
    await pickPhoto(momPage);
    await pressButton(momPage, 'Back to my day');
    await switchProfile(momPage);
    await approveSubmission(dadPage, TABLE, 'Leo');
    await expectBalances(dadPage, { Mia: 11, Leo: 11, Ava: 4 });
  });

  await test.step("Wednesday: Mia's phone is offline in the evening", async () => {
    await resumeAt('2027-01-13T07:30');
    await submitWithoutPhoto(miaPage, BED);
    await submitAsChild(momPage, 'Leo', BED);
    await submitAsChild(momPage, 'Ava', DRESS);
    await approveAll(dadPage, 3);

    await miaPhone.goOffline();
    await resumeAt('2027-01-13T19:00');
    await submitWithPhoto(miaPage, TABLE);
    await expect(getTaskRow(miaPage, TABLE)).toContainText('Waiting to send');
    await expectBalances(dadPage, { Mia: 14, Leo: 14, Ava: 6 });
  });

  await test.step("Thursday: Mia's late photo saves her streak, and she takes sick Leo's turn", async () => {
    await resumeAt('2027-01-14T07:30');
    await miaPhone.goOnline();
    await expect(dadPage.getByText('Sent late')).toBeVisible();
    await approveSubmission(dadPage, TABLE, 'Mia');
    await dismissCelebration(miaPage, '3-day streak!');

    await openChildDay(dadPage, 'Leo');
    await pressButton(dadPage, /^Days off/);
    await pressButton(dadPage, 'Add days off');
    await pressButton(dadPage, 'Save days off');
    await expect(dadPage.getByText('Leo · Sick')).toBeVisible();
    await pressButton(dadPage, 'Back');
    await expect(getTaskRow(dadPage, BED)).toContainText('Excused');
    await pressButton(dadPage, 'Back');
    await openChildProfile(momPage, 'Leo');
    await dismissCelebration(momPage, '3-day streak!');
    await expect(momPage.getByText('Get well soon!')).toBeVisible();
    await switchProfile(momPage);

    await submitAsChild(momPage, 'Ava', DRESS, '3-day streak!');
    await submitWithoutPhoto(miaPage, BED);
    await submitWithPhoto(miaPage, TABLE);
    await approveAll(dadPage, 3);
    await expectBalances(dadPage, { Mia: 27, Leo: 14, Ava: 8 });
  });

  await test.step('Friday: Mia and Ava buy prizes, and Leo forgets his turn', async () => {
    await resumeAt('2027-01-15T07:30');
    await submitWithoutPhoto(miaPage, BED);
    await submitAsChild(momPage, 'Leo', BED);
    await submitAsChild(momPage, 'Ava', DRESS);
    await approveAll(dadPage, 3);

    await openTab(miaPage, 'Shop');
    await expect(miaPage.getByText('You have enough stars!').last()).toBeVisible();
    await pressButton(miaPage, `Buy ${ICE_CREAM}`);
    await pressButton(miaPage, 'Yes, buy it');
    await dismissCelebration(miaPage, ICE_CREAM);
    await openTab(miaPage, 'Today');
    await openChildProfile(momPage, 'Ava');
    await openTab(momPage, 'Shop');
    await pressButton(momPage, `Buy ${STORY}`);
    await pressButton(momPage, 'Yes, buy it');
    await dismissCelebration(momPage, STORY);
    await openTab(momPage, 'Today');
    await switchProfile(momPage);

    await pressButton(dadPage, /2 rewards to hand over/);
    await pressButton(dadPage, `Handed over: ${ICE_CREAM}, Mia`);
    await pressButton(dadPage, `Handed over: ${STORY}, Ava`);
    await expect(dadPage.getByText('Nothing to hand over')).toBeVisible();
    await openTab(dadPage, 'Review');
    await expectBalances(dadPage, { Mia: 0, Leo: 17, Ava: 0 });
  });

  await test.step("Saturday: Dad undoes the approval of Leo's unmade bed, and applies a penalty", async () => {
    await resumeAt('2027-01-16T09:00');
    await submitWithoutPhoto(miaPage, BED);
    await submitWithPhoto(miaPage, TABLE);
    await submitAsChild(momPage, 'Leo', BED);
    await approveAll(dadPage, 3);
    await dismissCelebration(miaPage, '10 tasks!');

    await openChildDay(dadPage, 'Leo');
    await runInstanceAction(dadPage, BED, 'Undo approval');
    await expect(getTaskRow(dadPage, BED)).toContainText('Waiting');
    await pressButton(dadPage, 'Adjust stars');
    await selectOption(dadPage, 'Penalty');
    await fillField(dadPage, 'Stars', '4');
    await fillField(dadPage, 'Reason', 'Said the bed was made');
    await pressButton(dadPage, 'Take 4 stars');
    await pressButton(dadPage, 'Back');
    await openChildProfile(momPage, 'Leo');
    await getTaskRow(momPage, BED).click();
    await pressButton(momPage, 'Oops, not done yet');
    await pressButton(momPage, 'Take it back');
    await pressButton(momPage, 'Back');
    await switchProfile(momPage);

    await openChildDay(dadPage, 'Ava');
    await runInstanceAction(dadPage, DRESS, 'Mark as done');
    await pressButton(dadPage, 'Back');
    await expectBalances(dadPage, { Mia: 8, Leo: 13, Ava: 2 });
  });

  await test.step('Sunday: a bonus, and medals for a whole week', async () => {
    await resumeAt('2027-01-17T17:00');
    await submitWithoutPhoto(miaPage, BED);
    await submitAsChild(momPage, 'Ava', DRESS);
    await openChildProfile(momPage, 'Leo');
    await submitWithoutPhoto(momPage, BED);
    await submitWithPhoto(momPage, TABLE);
    await approveAll(dadPage, 4);
    await pressButton(dadPage, 'Adjust stars');
    await selectOption(dadPage, 'Ava');
    await fillField(dadPage, 'Reason', 'Dressed herself all week');
    await pressButton(dadPage, 'Give 5 stars');
    await expectBalances(dadPage, { Mia: 11, Leo: 21, Ava: 9 });

    await dismissCelebration(miaPage, '7-day streak!');
    await openTab(miaPage, 'Medals');
    await expect(miaPage.getByRole('button', { name: /^7-day streak/ })).toContainText('Earned');
    await expect(momPage.getByRole('button', { name: '1 day in a row' })).toBeVisible();
    await openTab(momPage, 'Medals');
    await expect(momPage.getByText('3 days', { exact: true })).toBeVisible();
  });

  await test.step("Sunday: only the parents' feed has the penalty", async () => {
    await openTab(dadPage, 'Feed');
    await selectOption(dadPage, 'Leo');
    await expect(dadPage.getByText('Leo got a penalty')).toBeVisible();

    await openTab(miaPage, 'Family');
    await selectOption(miaPage, 'Leo');
    await expect(miaPage.getByText('Ava got a bonus')).toBeHidden();
    await expect(miaPage.getByText(`Leo finished ${TABLE}`).first()).toBeVisible();
    await expect(miaPage.getByText('Leo got a penalty')).toBeHidden();
  });

  await test.step('Sunday: the statistics', async () => {
    await openTab(dadPage, 'Stats');
    for (const { name, percent, earned, spent, streak } of EXPECTED_STATISTICS) {
      await selectOption(dadPage, name);
      await expect(dadPage.getByRole('slider', { name: `${earned} earned, ${spent} spent` })).toBeVisible();
      await expect(dadPage.getByRole('slider', { name: `${percent}% of tasks completed` })).toBeVisible();
      await expect(dadPage.getByText(`${streak}-day streak`, { exact: true })).toBeVisible();
    }
  });
});
