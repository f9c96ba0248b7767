// Drives the browser preview with Playwright, by the names that a user sees.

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

  return {
    getButton,
    pressButton,
    typeText,
    enterPin,
    setUpTablet,
    addParticipant,
    readStudiedTurn,
  };
};

module.exports = {createPreviewDriver};
