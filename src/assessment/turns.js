// generateRoute indexes this array: a change requires a new ROUTE_VERSION.
export const TURNS = ['left', 'straight', 'right'];

export const TURN_LABELS = {left: 'Left', straight: 'Straight', right: 'Right'};

export const TURN_INSTRUCTIONS = {
  left: 'Turn left',
  straight: 'Go straight',
  right: 'Turn right',
};
