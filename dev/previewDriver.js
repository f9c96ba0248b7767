// Drives the browser preview with Playwright, by the names that a user sees.

const fs = require('node:fs/promises');
const Papa = require('papaparse');

const TURN_LABELS_BY_INSTRUCTION = {
  'Turn left': 'Left',
  'Go straight': 'Straight',
  'Turn right': 'Right',
};

const createPreviewDriver = page => {
  const getButton = name => page.getByRole('button', {name, exact: true});
  const pressButton = name => getButton(name).click();
  const typeText = (label, text) =>
    page.getByLabel(label, {exact: true}).fill(text);

  const enterPin = async pin => {
    await typeText('PIN', pin);
    await pressButton('Confirm');
  };

  const setUpTablet = async pin => {
    await page.getByRole('checkbox').click();
    await typeText('PIN', pin);
    await typeText('Confirm PIN', pin);
    await pressButton('Continue');
  };

  const addParticipant = async code => {
    await pressButton('Add participant');
    await typeText('Study code', code);
    await pressButton('Save');
  };

  /** Waits for junctionIndex in the study phase, and resolves to the name of its turn button. */
  const readStudiedTurn = async junctionIndex => {
    await page.getByText(`Junction ${junctionIndex} of`).waitFor();
    return TURN_LABELS_BY_INSTRUCTION[
      await page.getByTestId('turn-label').textContent()
    ];
  };

  /** Waits for a download whose name ends in suffix, and resolves to its rows. */
  const readDownloadedCsv = async suffix => {
    const download = await page.waitForEvent('download', event =>
      event.suggestedFilename().endsWith(suffix),
    );
    const text = await fs.readFile(await download.path(), 'utf8');
    return Papa.parse(text, {header: true, skipEmptyLines: true}).data;
  };

  return {
    getButton,
    pressButton,
    typeText,
    enterPin,
    setUpTablet,
    addParticipant,
    readStudiedTurn,
    readDownloadedCsv,
  };
};

module.exports = {createPreviewDriver};
