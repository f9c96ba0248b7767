export const ICONS_BY_TURN = {
  left: 'arrow_left',
  straight: 'arrow_up',
  right: 'arrow_right',
};
