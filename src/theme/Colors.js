const Colors = {
  navy: '#021526',
  page: '#F4F4F4',
  white: '#FFFFFF',
  text: '#212121',
  textSecondary: '#6D6D6D',
  textOnNavy: '#C3CAD1',
  // accent has too little contrast for text: use accentStrong under or as text.
  accent: '#F2522E',
  accentStrong: '#C43A18',
  inputBorder: '#808080',
  divider: '#E0E0E0',
  disabled: '#E4E4E4',
  textDisabled: '#616161',
  tableHeader: '#EFEFEF',
  tableStripe: '#F9F9F9',
  backdrop: 'rgba(2, 21, 38, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.1)',
  success: '#1B5E20',
  successSurface: '#E8F5E9',
  warning: '#8A4B00',
  warningSurface: '#FFF3E0',
  danger: '#B71C1C',
  dangerSurface: '#FFEBEE',
  info: '#0D47A1',
  infoSurface: '#E3F2FD',
};

export default Colors;
