import {useEffect, useEffectEvent} from 'react';
import useServices from './useServices';

/** Takes Android's back button while isEnabled. Without onBack, the button does nothing. */
const useBackButton = ({onBack, isEnabled = true} = {}) => {
  const {backButton} = useServices();
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (isEnabled) {
      return backButton.intercept(() => handleBack());
    }
  }, [backButton, isEnabled]);
};

export default useBackButton;
