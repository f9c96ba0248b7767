const Metrics = {
  gap: 16,
  smallGap: 8,
  cardPadding: 20,
  radius: 12,
  largeRadius: 16,
  controlHeight: 48,
  pressedOpacity: 0.7,
};

export default Metrics;
