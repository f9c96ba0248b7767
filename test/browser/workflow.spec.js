const {expect, test} = require('@playwright/test');
const {createPreviewDriver} = require('../../dev/previewDriver');

const PIN = '1357';
const TRAINING_JUNCTION_COUNTS = [4, 6, 10, 10, 10];

// Skipping the page's clock forward fits six sessions into a short test.
const skipTimeUntilVisible = async (page, text) => {
  while (!(await page.getByText(text).isVisible())) {
    await page.clock.fastForward(500);
  }
};

const completeSession = async (page, startButtonName, junctionCount) => {
  const driver = createPreviewDriver(page);
  await driver.pressButton(startButtonName);
  await driver.pressButton('Begin');
  await driver.pressButton('Continue');

  const turnLabels = [];
  for (let index = 1; index <= junctionCount; index++) {
    await skipTimeUntilVisible(page, `Junction ${index} of`);
    turnLabels.push(await driver.readStudiedTurn(index));
  }
  for (const [offset, label] of turnLabels.entries()) {
    await skipTimeUntilVisible(page, `Step ${offset + 1} of`);
    // The onset takes two frames, and the tap must follow it by MIN_LATENCY_MS.
    await page.clock.runFor(50);
    await page.clock.fastForward(500);
    await driver.getButton(label).tap();
  }
  await skipTimeUntilVisible(page, 'Thank you');
  await driver.pressButton('Show results');
  await driver.enterPin(PIN);
};

test.beforeEach(async ({page}) => {
  const driver = createPreviewDriver(page);
  await page.clock.install();
  await page.goto('/');
  await driver.setUpTablet(PIN);
  await driver.addParticipant('P-001');
  await page.getByText('P-001').click();
});

test('five trainings and an evaluation lead to an exported result, offline', async ({
  page,
  context,
}) => {
  const driver = createPreviewDriver(page);
  await context.setOffline(true);

  for (const [offset, junctionCount] of TRAINING_JUNCTION_COUNTS.entries()) {
    await completeSession(page, `Start training ${offset + 1}`, junctionCount);
    await driver.pressButton('Back');
  }
  await completeSession(page, 'Start evaluation', 10);
  await expect(page.getByLabel('Accuracy (10 of 10): 100.0 %')).toBeVisible();

  const [responses, summary] = await Promise.all([
    driver.readDownloadedCsv('responses.csv'),
    driver.readDownloadedCsv('summary.csv'),
    driver.pressButton('Export CSV'),
  ]);
  expect(responses).toHaveLength(10);
  expect(summary).toMatchObject([
    {
      participant_code: 'P-001',
      session_kind: 'evaluation',
      accuracy_pct: '100',
    },
  ]);
});

test('a reload asks for the PIN and keeps the records', async ({page}) => {
  await page.reload();

  await createPreviewDriver(page).enterPin(PIN);

  await expect(page.getByText('P-001')).toBeVisible();
});
