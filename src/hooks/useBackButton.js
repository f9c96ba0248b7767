import {useEffect, useEffectEvent} from 'react';
import useServices from './useServices';

/** Takes Android's back button while mounted. Without onBack, the button does nothing. */
const useBackButton = onBack => {
  const {backButton} = useServices();
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => backButton.intercept(() => handleBack()), [backButton]);
};

export default useBackButton;
