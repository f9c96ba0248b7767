import Colors from './Colors';

/** Colours and icon of each tone that a badge or a notice can take. */
const Tones = {
  success: {
    color: Colors.success,
    backgroundColor: Colors.successSurface,
    icon: 'check',
  },
  warning: {
    color: Colors.warning,
    backgroundColor: Colors.warningSurface,
    icon: 'warning',
  },
  danger: {
    color: Colors.danger,
    backgroundColor: Colors.dangerSurface,
    icon: 'warning',
  },
  info: {color: Colors.info, backgroundColor: Colors.infoSurface, icon: 'info'},
};

export default Tones;
